import { subjectsOf } from '@/core/session/subjects';
import { findSubject } from '@/core/syllabus/examinations';
import { isWritten } from '@/core/syllabus/examinations/paper';
import type { TFunction } from '@/i18n';
import { paperSubjectName, paperTerms } from '@/i18n/source-names';
import type { Printout } from '@/platform/printer';
import { paperNumber, type PrintedPaper } from '@/records';

import type { Paper } from './html';
import { bookletOf, type Sheet } from './sheets';

/** Every paper of a sitting, from the very plans that will mark it. */
export function sittingOf(t: TFunction, printed: PrintedPaper, paper: Paper): Printout {
  const { id, syllabus, grade, plans } = printed;
  const sheets = plans.flatMap((plan) =>
    subjectsOf(plan).flatMap(({ mode, first, count, points }): Sheet | [] => {
      const found = mode && findSubject({ syllabus, grade, mode });
      if (!found) return [];
      const terms = paperTerms(t, found.paper);
      return {
        subject: paperSubjectName(t, mode),
        terms:
          found.paper.subjects.length > 1
            ? [
                t('exam.pointsEach', { problems: count, points }),
                t('print.wholePaper', { terms: terms.join(' · ') }),
              ]
            : terms,
        tasks: plan.items.slice(first, first + count).map(({ task }) => task),
        isWritten: isWritten(found.subject),
      };
    }),
  );
  const booklet = {
    title: t('exam.title', { grade }),
    tag: t('exam.onPaper.number', { number: paperNumber(id) }),
    footer: t('print.modelledOn', { body: t(`print.bodies.${syllabus}`) }),
    sheets,
  };
  return bookletOf(t, booklet, paper);
}
