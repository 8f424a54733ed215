import { MINUTE_MS } from '@/core/number/days';
import type { Random } from '@/core/number/random';
import { composeTasks } from '@/core/planners/compose';
import { subjectItems } from '@/core/planners/paper-items';
import { findSubject, type ExamSubject } from '@/core/syllabus/examinations';
import { isWritten } from '@/core/syllabus/examinations/paper';
import { examPaceMs } from '@/core/syllabus/examinations/projection';
import { disciplineOf } from '@/core/syllabus/grades';
import type { TFunction } from '@/i18n';
import { paperSubjectName, paperTerms } from '@/i18n/source-names';
import type { Printout } from '@/platform/printer';

import type { Paper } from './html';
import { bookletOf, type Sheet } from './sheets';

function sheetOf(t: TFunction, choice: ExamSubject, random: Random): Omit<Sheet, 'subject'> {
  const { grade, mode } = choice;
  const found = findSubject(choice);
  if (!found) {
    const count = disciplineOf(mode) === 'mental' ? 20 : 15;
    return { terms: [], tasks: composeTasks(grade, mode, count, random), isWritten: false };
  }
  const { paper, subject } = found;
  const tasks = subjectItems(subject, grade, random).map(({ task }) => task);
  const minutes = Math.round((tasks.length * examPaceMs(paper, subject)) / MINUTE_MS);
  const terms =
    paper.subjects.length > 1
      ? [t('print.share', { problems: tasks.length, minutes })]
      : paperTerms(t, paper);
  return { terms, tasks, isWritten: isWritten(subject) };
}

/** One subject of a paper. Where the grade does not examine it, the grade's own problems stand in. */
export function worksheetOf(
  t: TFunction,
  { paper, ...choice }: ExamSubject & { paper: Paper },
  random: Random,
): Printout {
  const sheet = { subject: paperSubjectName(t, choice.mode), ...sheetOf(t, choice, random) };
  const footer = findSubject(choice)
    ? t('print.modelledOn', { body: t(`print.bodies.${choice.syllabus}`) })
    : t('common.notOfficial');
  return bookletOf(
    t,
    { title: t('common.grade', choice), tag: '', footer, sheets: [sheet] },
    paper,
  );
}
