import { movesOnRod, strokeAt } from '@/core/soroban/moves';

import { applyTouch, restingBoard, viewOf } from '../field/touches';
import { BEADS, beadTop, fitGeometry } from '../geometry';
import { directionOf, gapMiddle, handPose, isMadeOn } from './stroke';

const geometry = fitGeometry({ width: 360, height: 420 }, { rodCount: 5, unitRod: 2 });
const DIGITS = [0, 1, 2, 3, 4, 5, 6, 7, 8, 9];
const [PLACE, ROD] = [-1, 1];

test.each(DIGITS)('a finger that copies the hand and its arrow takes %i to any digit', (from) => {
  for (const to of DIGITS) {
    const board = restingBoard([0, from, 0, 0, 0]);
    const isMade = (move) => isMadeOn([0, viewOf(board, ROD).digit], geometry.unitRod, [move]);
    for (const move of movesOnRod(PLACE, from, to)) {
      const arrow = gapMiddle(geometry, move);
      const tops = BEADS.map((bead) => beadTop(geometry, bead, board.positions[ROD][bead]));
      expect(tops.filter((top) => top < arrow && arrow < top + geometry.beadHeight)).toEqual([]);
      expect(isMade(move)).toBe(false);

      const { x, y } = handPose(geometry, [move], false);
      const slide = handPose(geometry, [move], true).y - y;
      expect(directionOf(move)).toBe(slide > 0 ? 'down' : 'up');
      applyTouch(board, geometry, 'down', { id: 0, x, y });
      applyTouch(board, geometry, 'up', { id: 0, x, y: y + slide });
      expect(isMade(move)).toBe(true);
    }
    expect(board).toEqual(restingBoard([0, to, 0, 0, 0]));
  }
});

test.each([
  [0, 3, 'thumb'],
  [3, 1, 'index'],
  [0, 5, 'index'],
  [5, 0, 'index'],
  [1, 8, 'pinch'],
])('from %i to %i the hand shows its %s', (from, to, face) => {
  expect(handPose(geometry, strokeAt(movesOnRod(0, from, to), 0), false).face).toBe(face);
});
