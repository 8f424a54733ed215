import { range } from '../../number/counts';
import type { Entry } from '../../tasks/entry';
import type { Lead, Method, Progress } from './align';
import { COST } from './costs';
import { reading, withNoRightMove, type Reader, type Reading, type Spot } from './readings';

interface SumProgress extends Progress {
  readonly done: number;
}

/** Two steps in the head hide one total. With more hidden, a slip among them cannot be placed. */
const MOST_WRONG_IN_HEAD = 2;

/**
 * A list or a multiplication: fixed entries, one after another. Unless the beads are the answer,
 * the child may leave them at any point.
 */
export function sumMethod(
  reader: Reader,
  entries: readonly Entry[],
  areBeadsAnswer: boolean,
): Method<SumProgress> {
  const { track } = reader;
  const after = (done: number): SumProgress => ({ key: `${done}`, rank: done, done });
  const rightTotals = range(0, entries.length).map((done) =>
    reader.countOf(entries.slice(0, done)),
  );
  const rightTotal = (done: number): bigint => rightTotals[done] ?? 0n;

  function readingsOf(done: number, length: number, spot: Spot): Reading[] {
    const { at } = spot;
    const count = rightTotal(done + length) - rightTotal(done);
    if (length > MOST_WRONG_IN_HEAD && track.reached(at, count).length === 0) return [];
    const next = entries.slice(done, done + length);
    const right = reader.right(next, at);
    if (count === 0n) right.push(reading([at, at], next, 'right', COST.inHead));
    if (length > MOST_WRONG_IN_HEAD || count === 0n) return right;

    const wrong = reader.wrong(next, spot);
    if (track.totalAt(at) + count < 0n) return length === 1 ? wrong.map(withNoRightMove) : [];
    const mended =
      length === 1 && track.totalAt(at) !== rightTotal(done)
        ? reader.mended(next, at, rightTotal(done + 1) - track.totalAt(at))
        : [];
    return [...right, ...mended, ...wrong];
  }

  return {
    start: after(0),
    leadsFrom({ done }, spot) {
      const { at } = spot;
      const left = entries.slice(done);
      if (left.length === 0 || (at === track.last && !areBeadsAnswer))
        return [{ reading: reading([at, at], left, 'unjudged', 0) }];
      if (at === track.last && reader.countOf(left) !== 0n) {
        const cost = COST.skipped + (left.length > 1 ? COST.rarerForm : 0);
        return [{ reading: reading([at, at], left, 'wrong', cost, { kind: 'skipped' }) }];
      }
      const endsRight = track.totalAt(at) + reader.countOf(left) === track.totalAt(track.last);
      return [
        { reading: reader.rest(left, at, endsRight ? 'right' : 'wrong') },
        ...range(1, left.length).flatMap((length) =>
          readingsOf(done, length, spot).map((read): Lead<SumProgress> => ({
            reading: read,
            next: after(done + length),
          })),
        ),
      ];
    },
  };
}
