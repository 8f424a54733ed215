import { range } from '../../number/counts';
import type { Entry } from '../../tasks/entry';
import type { Method, Progress } from './align';
import { COST } from './costs';
import {
  interpretation,
  skipping,
  withNoRightMove,
  type Interpreter,
  type Interpretation,
  type Spot,
} from './interpretations';

interface SumProgress extends Progress {
  readonly done: number;
}

/**
 * A list or a multiplication: fixed entries, one after another. Unless the beads are the answer,
 * the child may leave them at any point.
 */
export function sumMethod(
  interpreter: Interpreter,
  entries: readonly Entry[],
  areBeadsAnswer: boolean,
): Method<SumProgress> {
  const { track } = interpreter;
  const after = (done: number): SumProgress => ({ key: `${done}`, rank: done, done });
  const rightTotals = range(0, entries.length).map((done) =>
    interpreter.countOf(entries.slice(0, done)),
  );
  const rightTotal = (done: number): bigint => rightTotals[done] ?? 0n;

  function* interpretationsOf(done: number, spot: Spot): Generator<Interpretation> {
    const { at } = spot;
    const total = track.totalAt(at);
    for (let upTo = done + 1; upTo <= entries.length; upTo++) {
      const count = rightTotal(upTo) - rightTotal(done);
      if (count === 0n)
        yield interpretation([at, at], entries.slice(done, upTo), 'right', COST.inHead);
      else if (track.reached(at, count).length > 0)
        yield* interpreter.right(entries.slice(done, upTo), spot);
    }

    const one = entries.slice(done, done + 1);
    if (total + interpreter.countOf(one) < 0n)
      return yield* interpreter.wrong(one, spot).map(withNoRightMove);
    if (total !== rightTotal(done))
      yield* interpreter.mended(one, at, rightTotal(done + 1) - total);
    yield* interpreter.wrong(one, spot);
    // Two steps in the head hide one total. With more hidden, the work is beyond following.
    const two = entries.slice(done, done + 2);
    if (two.length === 2 && interpreter.countOf(two) !== 0n) yield* interpreter.wrong(two, spot);
  }

  return {
    start: after(0),
    *leadsFrom({ done }, spot) {
      const { at } = spot;
      const left = entries.slice(done);
      const count = rightTotal(entries.length) - rightTotal(done);
      if (left.length === 0 || (at === track.last && !areBeadsAnswer)) {
        yield { interpretation: interpretation([at, at], left, 'unjudged', 0) };
      } else if (at === track.last && count !== 0n) {
        yield { interpretation: skipping(left, at) };
      } else {
        const endsRight = track.totalAt(at) + count === track.totalAt(track.last);
        yield { interpretation: interpreter.rest(left, at, endsRight ? 'right' : 'wrong') };
        for (const idea of interpretationsOf(done, spot))
          yield { interpretation: idea, next: after(done + idea.entries.length) };
      }
    },
  };
}
