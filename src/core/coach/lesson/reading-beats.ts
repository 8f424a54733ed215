import { isNegative, plus, shift } from '../../number/decimal';
import { decimalPlaces, writeNumber } from '../../number/digits';
import { quotientRod } from '../../session/marking';
import { loanRodOf } from '../../tasks/below-zero';
import { hasPoint, needsRounding } from '../../tasks/quantity';
import { answerOf, unroundedOf, type Task } from '../../tasks/task';
import type { Picture } from './pictures';

/** Something that is told, while no bead moves. */
export type Note =
  | 'countRule'
  | 'onesRule'
  | 'point'
  | 'roundingRule'
  | 'halfUp'
  | 'stillOwing'
  | 'noZeros'
  | 'commas';

interface Told {
  readonly note: Note;
  readonly picture?: Picture;
}

export function onesPicture(task: Task): Picture | undefined {
  if (task.op !== 'div' || !hasPoint(task)) return undefined;
  return { kind: 'ones', divisor: task.operands[1], rod: quotientRod(task) ?? 0 };
}

/** How the answer comes from the finished beads. */
export function readingPicture(task: Task, isAsked: boolean): Picture | undefined {
  const value = unroundedOf(task);
  const onesRod = quotientRod(task) ?? 0;
  if (isNegative(value)) {
    const rod = loanRodOf(task.operands);
    return { kind: 'complement', beads: plus(value, shift(1, rod)), rod, isAsked };
  }
  if ('places' in task && needsRounding(task))
    return { kind: 'rounding', value, onesRod, places: task.places ?? 0, isAsked };
  return hasPoint(task) ? { kind: 'point', value, onesRod } : undefined;
}

/** `start` is the picture of where a product begins. An example of rounding takes the rule as known. */
export function notesBefore(task: Task, start: Picture | undefined): Told[] {
  if (!hasPoint(task)) return [];
  const ones = onesPicture(task);
  const rule = needsRounding(task) ? 'roundingRule' : ones ? 'onesRule' : 'countRule';
  const first: Told = { note: rule, picture: ones ?? start };
  return ones ? [first, { note: 'point', picture: ones }] : [first];
}

export function notesBeforeTotal(task: Task): Told[] {
  const picture = readingPicture(task, true);
  if (picture?.kind === 'complement') return [{ note: 'stillOwing', picture }];
  return picture?.kind === 'rounding' ? [{ note: 'halfUp', picture }] : [];
}

/** What a real paper asks of the writing, though no typed answer is marked wrong for it. */
export function notesAfterTotal(task: Task): Told[] {
  if (!('places' in task) || !hasPoint(task)) return [];
  const answer = answerOf(task);
  const right = writeNumber(answer);
  if (right !== answer)
    return [{ note: 'commas', picture: { kind: 'written', right, wrong: answer } }];
  const spare = (task.places ?? 0) - decimalPlaces(answer);
  if (needsRounding(task) || spare === 0 || decimalPlaces(answer) === 0) return [];
  return [
    { note: 'noZeros', picture: { kind: 'written', right, wrong: right + '0'.repeat(spare) } },
  ];
}
