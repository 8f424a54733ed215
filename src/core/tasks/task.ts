export type Problem =
  /** A subtracted term is negative. */
  | { readonly op: 'list'; readonly operands: readonly number[] }
  | { readonly op: 'mul' | 'div'; readonly operands: readonly [number, number] };

export function sum(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

export function answerOf(problem: Problem): number {
  if (problem.op === 'list') return sum(problem.operands);
  const [left, right] = problem.operands;
  return problem.op === 'mul' ? left * right : left / right;
}

/** The total after each term. */
export function runningTotals(terms: readonly number[]): number[] {
  let total = 0;
  return terms.map((term) => (total += term));
}

export function signOf(term: number): '+' | '−' {
  return term < 0 ? '−' : '+';
}

/** The problem on one line: "16 + 2 − 4" or "84 ÷ 2". */
export function writeProblem({ op, operands }: Problem): string {
  if (op !== 'list') return operands.join(op === 'mul' ? ' × ' : ' ÷ ');
  return operands
    .map((term, index) => (index === 0 ? term : `${signOf(term)} ${Math.abs(term)}`))
    .join(' ');
}
