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

/** All those that share the lowest measure, in their order. */
export function leastBy<T>(items: readonly T[], measure: (item: T) => number): T[] {
  const measures = items.map(measure);
  const least = Math.min(...measures);
  return items.filter((_, index) => measures[index] === least);
}
