/** Works out a problem from its text on screen, without the app's own rules. */
export function solve(written: string[]): number {
  const lines = written.map((line) => line.replaceAll(',', ''));
  const [left, sign, right] = lines.join(' ').split(' ');
  if (sign === '×') return Number(left) * Number(right);
  if (sign === '÷') return Number(left) / Number(right);
  return lines.reduce((total, term) => total + Number(term.replace('−', '-')), 0);
}
