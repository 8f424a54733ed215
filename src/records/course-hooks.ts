import { factMap, type MappedFact } from '@/core/planners/course/facts';
import type { Place, Start } from '@/core/planners/course/record';
import { factsOfTables, TABLES } from '@/core/tasks/course/facts';

import { coursePlace } from './course';
import { saveStart } from './course-log';
import { skillRecord } from './evidence';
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
