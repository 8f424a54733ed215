export function sum(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

/** The whole numbers from `first` to `last`, both included. */
export function range(first: number, last: number): number[] {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

/** A whole percentage, or undefined when there is nothing to divide by. */
export function accuracyPercent(correct: number, problems: number): number | undefined {
  return problems === 0 ? undefined : Math.round((correct * 100) / problems);
}
