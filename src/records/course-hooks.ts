import { factMap, type MappedFact } from '@/core/planners/course/facts';
import { gradeInHand } from '@/core/planners/course/place';
import type { Place, Start } from '@/core/planners/course/record';
import { nextExam, type Readiness } from '@/core/planners/readiness';
import { factsOfTables, TABLES } from '@/core/tasks/course/facts';
import { useToday } from '@/platform/local-day';

import { coursePlace } from './course';
import { saveStart } from './course-log';
import { skillRecord } from './evidence';
import { examRecord } from './exam-record';
import { useLearner, usePreferences } from './household-hooks';
import { useOpenRecords } from './provider';
import { useRecordsQuery } from './record-hooks';

export function useCoursePlace(learnerId: string): Place | undefined {
  return useRecordsQuery(['passes', 'place', learnerId], (records) =>
    coursePlace(records, learnerId),
  ).data;
}

export function useFactMap(learnerId: string): MappedFact[] | undefined {
  return useRecordsQuery(['skills', 'facts', learnerId], async (records) => {
    const skills = factsOfTables(TABLES).map(({ skill }) => skill);
    return factMap(await skillRecord(records, learnerId, skills));
  }).data;
}

export function useSetStart(learnerId: string): (start: Start) => Promise<void> {
  const { outbox } = useOpenRecords();
  return (start) => outbox.post((tx) => saveStart(tx, learnerId, start), ['passes']);
}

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
