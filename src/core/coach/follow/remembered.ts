/** Computes once for each key. The search meets the same few entries thousands of times. */
export function remembered<Inputs extends unknown[], Value>(
  keyOf: (...inputs: Inputs) => unknown,
  compute: (...inputs: Inputs) => Value,
): (...inputs: Inputs) => Value {
  const known = new Map<unknown, Value>();
  return (...inputs) => {
    const key = keyOf(...inputs);
    const value = known.get(key) ?? compute(...inputs);
    known.set(key, value);
    return value;
  };
}
