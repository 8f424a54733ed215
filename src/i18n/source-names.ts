import type { TFunction } from 'i18next';

import { unitOf } from '@/core/syllabus/course/units';
import { EXAM } from '@/core/syllabus/exam';
import type { Source } from '@/core/session/source';
import { disciplineOf, type Discipline, type Grade, type Mode } from '@/core/syllabus/grades';
import { LADDER } from '@/core/syllabus/ladder';

/** "Multiply". A list is called "Add" at the grades that never subtract. */
export function subjectName(t: TFunction, mode: Mode, grade: Grade): string {
  if (mode === 'flash') return t('common.subject.flash');
  if (mode === 'mitori' || mode === 'mental_mitori') {
    return t(`common.subject.${LADDER[mode][grade].minusTerms ? 'addAndSubtract' : 'add'}`);
  }
  return t(`common.subject.${mode === 'mul' || mode === 'mental_mul' ? 'mul' : 'div'}`);
}

/** Like `subjectName`, but tells mental from abacus work. */
export function modeName(t: TFunction, mode: Mode, grade: Grade): string {
  const subject = subjectName(t, mode, grade);
  return disciplineOf(mode) === 'mental' ? t('common.subject.mental', { subject }) : subject;
}

/** "Grade 9 · Add and subtract". */
export function sourceName(t: TFunction, source: Source): string {
  switch (source.kind) {
    case 'graded':
    case 'paper': {
      const { grade, mode } = source;
      return `${t('common.grade', { grade })} · ${modeName(t, mode, grade)}`;
    }
    case 'unit': {
      const { stage, figure } = unitOf(source.unit);
      return `${t(`course.stages.${stage}`)} · ${figure}`;
    }
    case 'placement':
      return t('course.placement');
    case 'facts':
      return t('course.stages.tables');
    case 'drill':
      return t(`common.technique.${source.technique}`);
    case 'dan':
      return `${t('common.dan', { dan: source.dan })} · ${t('common.subject.flash')}`;
    case 'free-flash':
      return t('common.freeFlash');
  }
}

/** "15 problems in 7 minutes" and "10 right is a pass". */
export function paperTerms(t: TFunction, discipline: Discipline): [string, string] {
  const { problems, passScore, limitMs, answerLimitMs = 0 } = EXAM[discipline];
  return [
    limitMs
      ? t('exam.paper', { problems, minutes: limitMs / 60_000 })
      : t('exam.flashPaper', { problems, seconds: answerLimitMs / 1000 }),
    t('exam.passAt', { score: passScore }),
  ];
}
