import type { TFunction } from 'i18next';

import { sum } from '@/core/number/counts';
import { MINUTE_MS } from '@/core/number/days';
import { unitOf, type Unit } from '@/core/syllabus/course/units';
import type { Exam } from '@/core/syllabus/examinations';
import { countOf, fullMarks, type Paper } from '@/core/syllabus/examinations/paper';
import type { Source } from '@/core/session/source';
import { disciplineOf, type Grade, type Mode } from '@/core/syllabus/grades';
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

/** "Nissho grade 3". */
export function examName(t: TFunction, { syllabus, grade }: Omit<Exam, 'discipline'>): string {
  return t('exam.name', { body: t(`exam.syllabus.${syllabus}`), grade });
}

/** "Lists", as a paper heads it, whatever the signs of its terms. */
export function paperSubjectName(t: TFunction, mode: Mode): string {
  return t(`exam.subject.${mode}`);
}

/** "Friends of 5 · Add 4". */
export function unitName(t: TFunction, { stage, id }: Unit): string {
  return `${t(`course.stages.${stage}`)} · ${t(`course.units.${id}`)}`;
}

/** "Grade 9 · Add and subtract". */
export function sourceName(t: TFunction, source: Source): string {
  switch (source.kind) {
    case 'graded':
    case 'paper': {
      const { grade, mode } = source;
      return `${t('common.grade', { grade })} · ${mode ? modeName(t, mode, grade) : t('common.exam')}`;
    }
    case 'subject':
      return `${examName(t, source)} · ${paperSubjectName(t, source.mode)}`;
    case 'unit':
      return unitName(t, unitOf(source.unit));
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
export function paperTerms(t: TFunction, paper: Paper): [string, string] {
  const { subjects, passScore, limitMs, answerLimitMs = 0 } = paper;
  const problems = sum(subjects.map(countOf));
  const most = fullMarks(subjects);
  return [
    limitMs
      ? t('exam.paper', { problems, minutes: limitMs / MINUTE_MS })
      : t('exam.flashPaper', { problems, seconds: answerLimitMs / 1000 }),
    t(most === problems ? 'exam.passAt' : 'exam.passAtPoints', { score: passScore, most }),
  ];
}
