import { gradeNeedsPro, HARDEST_FREE_GRADE, type Grade } from '@/core/grades';
import { useLearner } from '@/records';

import { useIsPro } from './index';

/** The learner's grade, or the nearest free one while that is locked. The choice itself is kept. */
export function useChosenGrade(): Grade {
  const { grade } = useLearner();
  return !useIsPro() && gradeNeedsPro(grade) ? HARDEST_FREE_GRADE : grade;
}
