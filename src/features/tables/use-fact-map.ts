import { factMap, type MappedFact } from '@/core/planners/course/facts';
import { factsOfTables, TABLES } from '@/core/tasks/course/facts';
import { skillRecord, useRecordsQuery } from '@/records';

export function useFactMap(learnerId: string): MappedFact[] | undefined {
  return useRecordsQuery(['skills', 'facts', learnerId], async (records) => {
    const skills = factsOfTables(TABLES).map(({ skill }) => skill);
    return factMap(await skillRecord(records, learnerId, skills));
  }).data;
}
