import fc from 'fast-check';

import { BEADS, beadTop, fitGeometry, FIVE, rodLeft } from '../geometry';
import { applyTouch, restingBoard, viewOf, type Board, type TouchPhase } from './touches';

const ROD_COUNT = 3;
const geometry = fitGeometry({ width: 240, height: 400 }, { rodCount: ROD_COUNT, unitRod: 0 });
const RUNS = { seed: 7, numRuns: 400 };

/** Puts a finger on a bead. It then goes `down` by that many bead travels, and `across` by rods. */
function grab(board: Board, bead: number, { rod = 0, id = 0 } = {}) {
  const x = rodLeft(geometry, rod) + geometry.pitch / 2;
  const y = beadTop(geometry, bead, board.positions[rod][bead]) + geometry.beadHeight / 2;
  const send = (phase: TouchPhase, down = 0, across = 0) =>
    applyTouch(board, geometry, phase, {
      id,
      x: x + across * geometry.pitch,
      y: y + down * geometry.travel,
    });
  send('down');
  return send;
}

const boardOf = (digit: number) => restingBoard([digit, 0, 0]);
const digitsOf = (board: Board) => board.positions.map((_, rod) => viewOf(board, rod).digit);

describe('one finger', () => {
  test.each([
    [0, [5, 1, 2, 3, 4]],
    [2, [7, 0, 1, 3, 4]],
    [4, [9, 0, 1, 2, 3]],
    [8, [3, 5, 6, 7, 9]],
  ])('a tap on each bead of %i gives %j', (digit, expected) => {
    expect(BEADS.map((bead) => grab(boardOf(digit), bead)('up').digit)).toEqual(expected);
  });

  test('a dragged bead follows the finger, pushing only the beads in its way', () => {
    const view = grab(boardOf(1), 3)('move', -0.25);
    expect(view.positions.map((position) => position.toFixed(2))).toEqual([
      '0.00',
      '1.00',
      '0.25',
      '0.25',
      '0.00',
    ]);
    expect(view.digit).toBe(1);
  });

  test('a bead counts once it is past halfway, before the finger lifts', () => {
    const finger = grab(boardOf(0), 3);
    expect([0.2, 0.45, 0.55, 3].map((up) => finger('move', -up).digit)).toEqual([0, 0, 3, 3]);
  });

  test.each([
    ['a half flick carries the bead all the way', 0, 2, -0.4, 2],
    ['a half flick away from the beam clears it', 9, 3, 0.4, 7],
    ['a flick against the frame changes nothing', 0, 4, 1, 0],
    ['a flick against the beam changes nothing', 5, FIVE, 1, 5],
    ['a tap that trembles is a tap', 0, 1, 0.1, 1],
  ])('%s', (_, digit, bead, down, expected) => {
    const board = boardOf(digit);
    grab(board, bead)('up', down);
    expect(board).toEqual(boardOf(expected));
  });

  test('a drag that is taken back is not a tap', () => {
    const finger = grab(boardOf(0), 1);
    finger('move', -1);
    expect(finger('up', 0).digit).toBe(0);
  });

  test('a finger keeps its rod wherever it wanders', () => {
    const board = boardOf(0);
    grab(board, 2)('up', -1, -2);
    expect(digitsOf(board)).toEqual([2, 0, 0]);
  });

  test.each([
    [geometry.frame + 1, 5],
    [geometry.beamTop, 5],
    [geometry.beamTop + geometry.beamHeight, 1],
    [geometry.height - geometry.frame - 1, 4],
  ])('a near miss at height %d takes the nearest bead', (y, expected) => {
    const board = boardOf(0);
    const touch = { id: 0, x: geometry.width - geometry.frame - 1, y };
    applyTouch(board, geometry, 'down', touch);
    expect(applyTouch(board, geometry, 'up', touch).digit).toBe(expected);
  });

  const { width, height, frame } = geometry;
  test.each([
    ['left', frame / 2, height / 2],
    ['right', width - frame / 2, height / 2],
    ['top', width / 2, frame / 2],
    ['bottom', width / 2, height - frame / 2],
  ])('a finger on the %s of the frame moves nothing, even if it slips inwards', (_, x, y) => {
    const board = restingBoard([7, 2, 9]);
    for (const end of [
      { x, y },
      { x: width / 2, y: height / 3 },
    ]) {
      applyTouch(board, geometry, 'down', { id: 0, x, y });
      applyTouch(board, geometry, 'move', { id: 0, ...end });
      expect(board).toEqual(restingBoard([7, 2, 9]));
      applyTouch(board, geometry, 'up', { id: 0, ...end });
      expect(board).toEqual(restingBoard([7, 2, 9]));
    }
  });

  test.each([
    [0, 0],
    [-0.4, 0],
    [-0.6, 2],
  ])('cancelled after %d of its travel, the rod settles on %i', (down, expected) => {
    const board = boardOf(0);
    const finger = grab(board, 2);
    finger('move', down);
    finger('cancel', down);
    expect(board).toEqual(boardOf(expected));
  });
});

describe('several fingers', () => {
  test('a pinch sets both sides of the beam, whichever finger lifts first', () => {
    const board = boardOf(0);
    const [index, thumb] = [grab(board, FIVE), grab(board, 2, { id: 1 })];
    thumb('move', -0.3);
    expect(index('up', 0.3)).toMatchObject({ digit: 5, isHeld: true });
    thumb('up', -0.3);
    expect(board).toEqual(boardOf(7));
  });

  test('a second finger dragged across the rods moves nothing and holds nothing', () => {
    const board = boardOf(0);
    const [first, second] = [grab(board, 3), grab(board, 1, { rod: 2, id: 1 })];
    second('move', 0, 2);
    first('up', -1);
    second('up', 0, 2);
    expect(board).toEqual(boardOf(3));
  });
});

describe('whatever the fingers do', () => {
  const digits = fc.array(fc.nat(9), { minLength: ROD_COUNT, maxLength: ROD_COUNT });
  // Events come in any order, as they do when the system loses one.
  const events = fc.array(
    fc.record({
      phase: fc.constantFrom<TouchPhase>('down', 'down', 'move', 'move', 'move', 'up', 'cancel'),
      id: fc.nat(3),
      x: fc.integer({ min: -20, max: Math.round(geometry.width) + 20 }),
      y: fc.integer({ min: -20, max: Math.round(geometry.height) + 20 }),
    }),
    { maxLength: 60, size: 'max' },
  );

  test('no bead passes through another or leaves its rod, and no other rod changes', () => {
    fc.assert(
      fc.property(digits, events, (start, touches) => {
        const board = restingBoard(start);
        return touches.every(({ phase, ...touch }) => {
          const before = board.positions.map(String);
          const view = applyTouch(board, geometry, phase, touch);
          return board.positions.every(
            ([five, ...ones], rod) =>
              [five, ...ones].every((position) => position >= 0 && position <= 1) &&
              ones.every((position, at) => position <= (ones[at - 1] ?? 1)) &&
              (rod === view?.rod || String([five, ...ones]) === before[rod]),
          );
        });
      }),
      RUNS,
    );
  });

  test('once all are gone, every bead rests on the digit that was last reported', () => {
    fc.assert(
      fc.property(digits, events, fc.constantFrom('up', 'cancel'), (start, touches, ending) => {
        const board = restingBoard(start);
        const reported = [...start];
        const lifts = [0, 1, 2, 3].map((id) => ({ phase: ending, id, x: 50 * id, y: 70 * id }));
        for (const { phase, ...touch } of [...touches, ...lifts]) {
          const view = applyTouch(board, geometry, phase, touch);
          if (view) reported[view.rod] = view.digit;
        }
        expect(board).toEqual(restingBoard(reported));
      }),
      RUNS,
    );
  });
});
