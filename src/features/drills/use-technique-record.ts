import type { TechniqueTally } from '@/core/coach/tally';
import { techniqueRecord, useLearner, useRecordsQuery } from '@/records';

export function useTechniqueRecord(): TechniqueTally[] | undefined {
  const { id } = useLearner();
  return useRecordsQuery(['skills', id], (records) => techniqueRecord(records, id)).data;
}
