import type { Place, Start } from '@/core/planners/course/record';

import { coursePlace } from './course';
import { saveStart } from './course-log';
import { useOpenRecords } from './provider';
import { useRecordsQuery } from './record-hooks';

export function useCoursePlace(learnerId: string): Place | undefined {
  return useRecordsQuery(['passes', 'place', learnerId], (records) =>
    coursePlace(records, learnerId),
  ).data;
}

export function useSetStart(learnerId: string): (start: Start) => Promise<void> {
  const { outbox } = useOpenRecords();
  return (start) => outbox.post((tx) => saveStart(tx, learnerId, start), ['passes']);
}
