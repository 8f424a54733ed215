// Works out a problem from its text on screen, in whole BigInts and without the app's own rules.

/** "4.79" is 479 over 100. */
function fractionOf(text: string): [bigint, bigint] {
  const [whole, places = ''] = text.replace('¥', '').replace('−', '-').split('.');
  return [BigInt(`${whole}${places}`), BigInt('1'.padEnd(places.length + 1, '0'))];
}

/** Rounded half up as on a paper: money to a whole yen, and anything else to three places. */
export function solveExactly(written: string[]): string {
  const lines = written.map((line) => line.replaceAll(',', ''));
  const [left = '', sign, right = ''] = lines.join(' ').split(' ');
  if (sign !== '×' && sign !== '÷')
    return String(lines.reduce((total, term) => total + fractionOf(term)[0], 0n));

  const [[a, b], [c, d]] = [fractionOf(left), fractionOf(right)];
  const [over, under] = sign === '×' ? [a * c, b * d] : [a * d, b * c];
  const scale = left.includes('¥') ? 1n : 1000n;
  const rounded = (2n * over * scale + under) / (2n * under);
  const places = String(scale + (rounded % scale))
    .slice(1)
    .replace(/0+$/, '');
  return `${rounded / scale}${places && '.'}${places}`;
}

export function solve(written: string[]): number {
  return Number(solveExactly(written));
}
