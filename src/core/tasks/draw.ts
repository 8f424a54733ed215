import type { Decimal } from '../number/decimal';
import type { Random } from '../number/random';
import type { Task } from './task';

/** Enough that a row which one draw in a hundred satisfies never fails by chance. */
const MOST_DRAWS = 5000;

/** The first thing that `draw` gives. It throws where it would otherwise go on for ever. */
export function drawUntil<Drawn>(draw: () => Drawn | undefined): Drawn {
  for (let tries = 0; tries < MOST_DRAWS; tries++) {
    const drawn = draw();
    if (drawn !== undefined) return drawn;
  }
  throw new RangeError('No task fits this row of the syllabus');
}

/** Each digit is drawn alone. A deck of ten would give away the last digit of a total. */
export function drawNumber(length: number, random: Random): Decimal {
  const digits = Array.from({ length }, (_, index) => random.int(Number(index === 0), 9));
  return digits.join('') as Decimal;
}

/** Like `drawNumber`, but never 1, 10, 100…, which would leave nothing to work out. */
export function drawFactor(length: number, random: Random): Decimal {
  return drawUntil(() => {
    const factor = drawNumber(length, random);
    return /^10*$/.test(factor) ? undefined : factor;
  });
}

/** One task for each slot, no two alike. */
export function drawDistinct<Slot>(
  slots: readonly Slot[],
  draw: (slot: Slot, earlier: readonly Task[]) => Task | undefined,
): Task[] {
  const tasks: Task[] = [];
  const seen = new Set<string>();
  for (const slot of slots) {
    const task = drawUntil(() => {
      const drawn = draw(slot, tasks);
      return drawn && !seen.has(drawn.operands.join()) ? drawn : undefined;
    });
    seen.add(task.operands.join());
    tasks.push(task);
  }
  return tasks;
}
