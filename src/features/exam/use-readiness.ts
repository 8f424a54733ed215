import { gradeInHand } from '@/core/planners/course/place';
import { nextExam, type Readiness } from '@/core/planners/readiness';
import { useToday } from '@/platform/local-day';
import { examRecord, useCoursePlace, useLearner, usePreferences, useRecordsQuery } from '@/records';

/** How the learner stands for the next examination of their syllabus. */
export function useReadiness(hasPro: boolean): Readiness | undefined {
  const { id } = useLearner();
  const [{ syllabus }] = usePreferences();
  const today = useToday();
  const place = useCoursePlace(id);
  const { data: record } = useRecordsQuery(['practice', 'exam', id, syllabus, today], (records) =>
    examRecord(records, id, syllabus, today),
  );
  return place && record && nextExam(record, syllabus, gradeInHand(place, hasPro));
}
