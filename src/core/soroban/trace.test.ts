import { appendEvent, MAX_TRACE_EVENTS, momentsOf } from './trace';

const valuesOf = (trace) => momentsOf(trace).map(({ value }) => Number(value));
const move = (rod, digit) => ({ atMs: 0, rod, digit });
const set = (value) => ({ atMs: 0, value: `${value}` });

test('a Clear starts the story again, unless it is undone', () => {
  expect(valuesOf([move(1, 2), move(0, 3), set(0), move(0, 4)])).toEqual([0, 4]);
  expect(valuesOf([move(1, 2), move(0, 3), set(0), set(23), move(0, 4)])).toEqual([0, 20, 23, 24]);
});

test('a trace stays bounded and still ends on what the beads show', () => {
  const events = [move(3, 7), ...Array.from({ length: 3000 }, (_, index) => move(0, index % 10))];
  const trace = events.reduce(appendEvent, []);
  expect(trace.length).toBeLessThanOrEqual(MAX_TRACE_EVENTS);
  expect(valuesOf(trace).at(-1)).toBe(7009);
});
