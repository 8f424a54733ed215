import type { Beat } from '@/core/coach/lesson/beats';
import type { Note } from '@/core/coach/lesson/reading-beats';
import { writeNumber } from '@/core/number/digits';
import type { Item } from '@/core/session/item';
import { hasPoint, needsReading } from '@/core/tasks/quantity';
import { answerOf, writeTask, type Task } from '@/core/tasks/task';
import {
  answerCaption,
  pointCaption,
  roundingRule,
  stepCaption,
  type Caption,
} from '@/features/coach';
import type { Language, TFunction } from '@/i18n';
import { chantOf } from '@/i18n/chant';

/** A caption of ten words at most. */
export interface Words extends Caption {
  /** What the narrator says in its place. */
  readonly spoken?: string;
}

export function oneLine(lead: string): Words {
  return { lead, detail: '' };
}

export function wordsOf(
  t: TFunction,
  item: Item,
  { kind, note, part, step, picture }: Beat,
): Words {
  const { task } = item;
  const answer = writeNumber(answerOf(task));
  if (kind === 'question') return questionWords(t, item);
  if (kind === 'answer') return answerWords(t, item);
  if (note) return noteWords(t, task, note);
  if (!part && needsReading(task)) return answerCaption(t, task);
  if (!part) {
    const detail = task.op === 'div' ? t('course.say.atDiamond') : '';
    return { lead: t('coach.done', { answer }), detail };
  }

  if (kind === 'place' && picture?.kind === 'start') {
    if (hasPoint(task)) return pointCaption(t, task);
    const rods = { rods: picture.rod + 1 };
    return { lead: t('course.say.countDigits', rods), detail: t('course.say.startOn', rods) };
  }
  if (kind === 'place' && picture?.kind === 'placing') {
    const way = picture.rod - picture.from === 2 ? 'fits' : 'doesNotFit';
    return {
      lead: t(`course.say.${way}.why`, { head: picture.head, divisor: picture.divisor }),
      detail: t(`course.say.${way}.where`),
    };
  }

  const caption = stepCaption(t, part, step);
  if (picture?.kind === 'tooBig') {
    const { have, left, right } = picture;
    return { ...caption, lead: t('course.say.tooBig', { have, product: left * right }) };
  }
  if (part.purpose.kind === 'dividend') return oneLine(caption.lead);
  if (part.purpose.kind !== 'term' || part.stage > 0) return caption;
  return { lead: setWords(t, writeNumber(part.after)), detail: step ? caption.detail : '' };
}

function noteWords(t: TFunction, task: Task, note: Note): Words {
  if (note === 'point') return pointCaption(t, task);
  if (note === 'roundingRule')
    return { lead: roundingRule(t, task), detail: task.op === 'div' ? t('decimals.onePast') : '' };
  return { lead: t(`decimals.notes.${note}.lead`), detail: t(`decimals.notes.${note}.detail`) };
}

function setWords(t: TFunction, number: string): string {
  return number === '0' ? t('course.say.clear') : t('course.say.set', { number });
}

function questionWords(t: TFunction, { task, prompt, input }: Item): Words {
  const sum = writeTask(task);
  const [part, whole] = task.operands;
  if (task.op === 'set') return oneLine(setWords(t, sum));
  if (task.op === 'pair') return oneLine(t('course.say.whichFriend', { part, whole }));
  if (prompt.kind === 'pictured')
    return oneLine(t(prompt.shownMs ? 'course.say.glimpse' : 'course.say.whichNumber'));
  if (prompt.kind === 'flashed') return oneLine(t('practice.whatTotal'));
  const spoken = t('course.say.whatIs', { sum });
  if (input.kind === 'beads') return { ...oneLine(t('course.say.onBeads')), spoken };
  return oneLine('fade' in input ? t('course.say.imagine') : spoken);
}

function answerWords(t: TFunction, { task }: Item): Words {
  const answer = writeNumber(answerOf(task));
  const [part, whole] = task.operands;
  if (task.op === 'pair')
    return {
      lead: t('course.say.friends', { part, answer }),
      detail: t('course.say.theyMake', { whole }),
    };
  if (task.op === 'set') return oneLine(t('course.say.looksLike', { answer }));
  if (task.op === 'read') return oneLine(t('coach.beadsSaid', { total: answer }));
  return oneLine(`${writeTask(task)} = ${answer}`);
}

const TABLE_FACT = /\b([1-9]) × ([1-9]) = \d+/;
const SIGNS = { '+': 'plus', '−': 'minus', '×': 'times', '÷': 'over', '=': 'is' } as const;

/** The chant of the table fact in a line, in the language that has one. */
export function chantIn(line: string, language: Language): string | undefined {
  const [, left, right] = TABLE_FACT.exec(line) ?? [];
  return language === 'ja' && left ? chantOf(Number(left), Number(right)) : undefined;
}

/** Voices differ over signs, so they are spelt out. In a chant, a voice would read は as "wa". */
export function speechOf(t: TFunction, language: Language, words: Words): string {
  const line = words.spoken ?? `${words.lead} ${words.detail}`;
  const chant = chantIn(line, language)?.replaceAll('は', 'ハ');
  return Object.entries(SIGNS)
    .reduce(
      (text, [sign, name]) => text.replaceAll(sign, ` ${t(`course.signs.${name}`)} `),
      chant ? line.replace(TABLE_FACT, chant) : line,
    )
    .replace(/ +/g, ' ')
    .trim();
}
