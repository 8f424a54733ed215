import { keyOf, stonesOf } from '@/core/planners/course/stones';
import { HEAD_UNITS, PATH, PATH_UNITS } from '@/core/syllabus/course/path';

import { bandsOf, LAND_WIDTH } from './bands';

const NEW = { start: undefined, finished: [], passed: [], learnt: [], passes: [] };
const beside = HEAD_UNITS.map((unit) => ({ kind: 'unit', unit }));
const bands = bandsOf(stonesOf(NEW, false), stonesOf(NEW, false, beside));
const keysOf = (some) => some.flatMap(({ spots }) => spots.map(({ stone }) => keyOf(stone)));

test('one unbroken road passes every stop in order, and work in the head lies beside it', () => {
  expect(keysOf(bands.filter(({ kind }) => kind !== 'pond'))).toEqual(PATH.map(keyOf));
  expect(keysOf(bands.filter(({ kind }) => kind === 'pond'))).toEqual(beside.map(keyOf));
  expect(bands.slice(1).map(({ from }) => from)).toEqual(bands.slice(0, -1).map(({ to }) => to));
});

test('each stage has one signpost', () => {
  expect(bands.flatMap(({ stage }) => stage ?? [])).toEqual([
    ...new Set(PATH_UNITS.map(({ stage }) => stage)),
  ]);
});

test('no stone lies on another, or beyond its band', () => {
  for (const { spots, height } of bands.filter(({ kind }) => kind !== 'gate')) {
    spots.forEach(({ x, y }, index) => {
      expect([x >= 42, x <= LAND_WIDTH - 42, y >= 28, y <= height - 32]).not.toContain(false);
      const isClose = (other) => Math.abs(other.x - x) < 84 && Math.abs(other.y - y) < 60;
      expect(spots.slice(index + 1).filter(isClose)).toEqual([]);
    });
  }
});
