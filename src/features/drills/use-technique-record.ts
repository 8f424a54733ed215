import type { TechniqueTally } from '@/core/session/answer';
import { techniqueRecord, useLearner, useRecordsQuery } from '@/records';

export function useTechniqueRecord(): TechniqueTally[] | undefined {
  const { id } = useLearner();
  return useRecordsQuery(['techniques', id], (records) => techniqueRecord(records, id)).data;
}
