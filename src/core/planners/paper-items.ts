import type { Random } from '../number/random';
import type { Item } from '../session/item';
import {
  countOf,
  isWritten,
  type PaperSubject,
  type Section,
} from '../syllabus/examinations/paper';
import { disciplineOf, rodCountOf, type Grade } from '../syllabus/grades';
import { composeDecimals } from '../tasks/compose-decimals';
import { composeLists } from '../tasks/compose-lists';
import { composeProducts } from '../tasks/compose-products';
import { frameFor } from '../tasks/frame';
import type { Task } from '../tasks/task';
import { promptOf } from './graded';

/** A subject's problems. Fewer than the paper has keep its proportions. */
export function subjectItems(
  subject: PaperSubject,
  grade: Grade,
  random: Random,
  count = countOf(subject),
): Item[] {
  const { mode, sections } = subject;
  const tasks = sections.flatMap((section) =>
    composeSection(section, Math.round((section.count * count) / countOf(subject)), random),
  );
  const input = inputOnScreen(subject, grade, tasks);
  const prompt = promptOf({ grade, mode, style: 'plain' });
  return tasks.map((task) => ({
    task,
    skills: [`${mode}:${grade}`],
    prompt,
    input,
    help: 'alone',
  }));
}

function composeSection(section: Section, count: number, random: Random): Task[] {
  if (section.op === 'list') return composeLists(section.row, count, random);
  const compose = section.hasDecimals ? composeDecimals : composeProducts;
  return compose(section.op, section.row, count, random);
}

/** One input serves a whole subject, so that neither its rods nor its keys give an answer away. */
export function inputOnScreen(
  subject: PaperSubject,
  grade: Grade,
  tasks: readonly Task[],
): Item['input'] {
  if (disciplineOf(subject.mode) !== 'abacus') return { kind: 'keypad' };
  const frame = frameFor(tasks, rodCountOf(grade));
  return isWritten(subject) ? { kind: 'keypad', frame, decimals: true } : { kind: 'beads', frame };
}
