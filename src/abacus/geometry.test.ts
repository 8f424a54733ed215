import fc from 'fast-check';

import { fitGeometry, tallestAspectRatio } from './geometry';

const side = fc.integer({ min: 96, max: 1366 });

test('an abacus stays in its box, and fills its width or its height', () => {
  fc.assert(
    fc.property(side, side, fc.integer({ min: 1, max: 23 }), (width, height, rodCount) => {
      const fitted = fitGeometry({ width, height }, { rodCount, unitRod: 0 });
      expect(Math.max(fitted.width / width, fitted.height / height)).toBeCloseTo(1);
    }),
    { seed: 7 },
  );
});

test.each([3, 7, 13, 21])('%i rods use the height that they ask for', (rodCount) => {
  const box = { width: 366, height: 366 / tallestAspectRatio(rodCount) };
  const { width, height } = fitGeometry(box, { rodCount, unitRod: 0 });
  expect(width).toBeCloseTo(box.width);
  expect(height / box.height).toBeGreaterThan(0.97);
});
