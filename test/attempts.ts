import { decimal } from '@/core/number/decimal';
import { digitAt } from '@/core/number/digits';
import { mark } from '@/core/session/marking';
import { movesBetween, valueAfter } from '@/core/soroban/moves';
import { valueOf, wholeFrame } from '@/core/soroban/soroban';
import { solve } from '@/core/tasks/solution';

const taskFor =
  (op) =>
  (...operands) => ({ op, operands: operands.map(decimal) });
export const [list, mul, div] = ['list', 'mul', 'div'].map(taskFor);

export function itemFor(task, changes = {}) {
  const input = { kind: 'beads', frame: wholeFrame(13) };
  return { task, skills: [], prompt: { kind: 'written' }, input, help: 'alone', ...changes };
}

/** Beads taken rod by rod to each total in turn, a second apart. `'clear'` is the Clear button. */
export function traceThrough(totals) {
  let value = '0';
  return totals.flatMap((total, index) => {
    const atMs = (index + 1) * 1000;
    if (total === 'clear') return { atMs, value: (value = '0') };
    return movesBetween(value, decimal(total)).map((move) => {
      value = valueAfter(value, move);
      return { atMs, rod: move.rod, digit: digitAt(value, move.rod) };
    });
  });
}

export function attemptAt(item, { trace = [], typed = '' }) {
  return { ...mark(item, { trace, typed }), order: 0, activeMs: trace.at(-1)?.atMs ?? 3000 };
}

export const onBeads = (task, totals) => attemptAt(itemFor(task), { trace: traceThrough(totals) });

export const typed = (task, answer) =>
  attemptAt(itemFor(task, { input: { kind: 'keypad' } }), { typed: `${answer}` });

/** What the beads read after each of the teacher's moves. */
export function properTotals(task, guess?) {
  let value = '0';
  return solve(task, guess)
    .flatMap(({ steps }) => steps.flatMap(({ moves }) => moves))
    .map((move) => (value = valueAfter(value, move)));
}

/** Moves real beads to the end of the parts, and throws if a bead or a rod is not there. */
export function playMoves(parts, { rodCount, unitRod }) {
  const rods = Array.from({ length: rodCount }, () => ({ five: 0, ones: 0 }));
  for (const { rod, amount } of parts.flatMap(({ steps }) => steps.flatMap(({ moves }) => moves))) {
    const beads = rods[rod + unitRod];
    beads[Math.abs(amount) === 5 ? 'five' : 'ones'] += amount;
    if (![0, 5].includes(beads.five) || beads.ones < 0 || beads.ones > 4)
      throw new Error(`No bead for ${amount} on rod ${rod}`);
  }
  return valueOf({ digits: rods.map(({ five, ones }) => five + ones), unitRod });
}
