import { minus, type Decimal } from '../../number/decimal';
import type { Item } from '../../session/item';
import type { BeadMove, DigitStep } from '../../soroban/moves';
import { partsFrom, RIGHT_AT_ONCE, solve, type Part } from '../../tasks/solution';
import { answerOf, type Task } from '../../tasks/task';
import { placePicture, questionPicture, stepPicture, type Picture } from './pictures';
import {
  notesAfterTotal,
  notesBefore,
  notesBeforeTotal,
  onesPicture,
  readingPicture,
  type Note,
} from './reading-beats';

/** One idea of a lesson: it has one caption and one picture, which stay until the child goes on. */
export interface Beat {
  /** A question is put and answered; a problem's parts are placed and worked, up to its total. */
  readonly kind: 'question' | 'answer' | 'place' | 'work' | 'total' | 'note';
  readonly note?: Note;
  readonly part?: Part;
  /** Undefined where the whole part is worked at once. */
  readonly step?: DigitStep;
  readonly picture?: Picture;
}

/** A beat of an example, with what the hand does in it. */
export interface ShownBeat extends Beat {
  readonly startValue: Decimal;
  readonly moves: readonly BeadMove[];
}

/** The teacher's way from the beads that an item starts with. */
export function partsOf({ task, input }: Item): Part[] {
  const start = input.kind === 'beads' ? input.start : undefined;
  if (start === undefined || task.op !== 'set') return solve(task);
  const amount = minus(answerOf(task), start);
  return partsFrom(start, [{ purpose: { kind: 'term' }, amount, rod: 0, stage: 0 }]);
}

/** A pair always has its picture. Other pictures are a help, so work done alone has none. */
export function questionBeat({ task, prompt, help, input }: Item): Beat {
  // What is to be held in the head must not stay on the board.
  if (prompt.kind === 'flashed')
    return { kind: 'question', picture: { kind: 'cards', count: task.operands.length } };
  if (prompt.kind === 'pictured' && prompt.shownMs)
    return { kind: 'question', picture: { kind: 'look' } };
  const hasPicture = task.op === 'pair' || (help !== 'alone' && input.kind === 'choices');
  return { kind: 'question', picture: hasPicture ? questionPicture(task, true) : undefined };
}

export function answerBeat(task: Task): Beat {
  return { kind: 'answer', picture: questionPicture(task, false) };
}

function totalBeat(task: Task, isAsked = true): Beat {
  const value = answerOf(task);
  return {
    kind: 'total',
    picture: readingPicture(task, isAsked) ?? {
      kind: task.op === 'set' ? 'count' : 'total',
      value,
    },
  };
}

export function exampleBeats(item: Item): ShownBeat[] {
  const { task, input } = item;
  if (input.kind !== 'beads') {
    const still = { startValue: task.op === 'read' ? answerOf(task) : '0', moves: [] } as const;
    return [questionBeat(item), answerBeat(task)].map((beat) => ({ ...beat, ...still }));
  }

  const parts = partsOf(item);
  const beats = parts.flatMap((part): ShownBeat[] => {
    const work = (step?: DigitStep): ShownBeat => ({
      kind: 'work',
      part,
      step,
      picture: stepPicture(part, step),
      startValue: (step ?? part).before,
      moves: (step ? [step] : part.steps).flatMap(({ moves }) => moves),
    });
    // The number that a sum or a division starts from is not what its example is about.
    if (part.before === '0' && (task.op === 'list' || task.op === 'div')) return [work()];
    const picture = placePicture(task, part);
    const place = { kind: 'place', part, picture, startValue: part.before, moves: [] } as const;
    return [...(picture ? [place] : []), ...part.steps.map(work)];
  });
  if (task.op === 'set') return beats;

  const told = (startValue: Decimal, ...notes: Partial<Beat>[]): ShownBeat[] =>
    notes.map((note) => ({ kind: 'note', ...note, startValue, moves: [] }));
  const total = parts.at(-1)?.after ?? '0';
  return [
    ...told('0', ...notesBefore(task, beats[0]?.picture)),
    ...beats,
    ...told(total, ...notesBeforeTotal(task), totalBeat(task, false), ...notesAfterTotal(task)),
  ];
}

/** Where a guided child stands. With no part left, all is done. */
export function guidedBeat(task: Task, part?: Part, step?: DigitStep): Beat {
  if (!part) return totalBeat(task);
  const place = part.purpose.kind === 'dividend' ? onesPicture(task) : placePicture(task, part);
  return { kind: 'work', part, step, picture: place ?? stepPicture(part, step) };
}

/** Every picture that a guided child meets on the teacher's way, or with a better first guess. */
export function guidedPictures(item: Item): Picture[] {
  const { task } = item;
  const parts = [...partsOf(item), ...(task.op === 'div' ? solve(task, RIGHT_AT_ONCE) : [])];
  return [
    ...parts.flatMap((part) => part.steps.map((step) => guidedBeat(task, part, step))),
    totalBeat(task),
  ].flatMap(({ picture }) => picture ?? []);
}
