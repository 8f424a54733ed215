import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useStore } from 'zustand';

import type { Exam } from '@/core/syllabus/examinations';

import type { Records } from './database';
import { useLearner } from './household-hooks';
import { deleteRecords, moveChain } from './ownership';
import { passesOf, type GradePass } from './passes';
import { waitingPapers, type WaitingPaper } from './printed-papers';
import { useOpenRecords } from './provider';
import { TOPICS, type Topic } from './topics';

/** Runs again after a write that outdates its topic, but only once its screen is in front. */
export function useRecordsQuery<T>(
  queryKey: readonly [Topic, ...unknown[]],
  query: (records: Records) => Promise<T>,
  options?: Pick<UseQueryOptions<T>, 'placeholderData'>,
): UseQueryResult<T> {
  const { records } = useOpenRecords();
  return useQuery<T>({
    ...options,
    queryKey,
    queryFn: () => query(records),
    subscribed: useIsFocused(),
  });
}

export function usePasses(): GradePass[] | undefined {
  const { id } = useLearner();
  return useRecordsQuery(['passes', id], (records) => passesOf(records, id)).data;
}

export function useWaitingPapers({ syllabus, grade, discipline }: Exam): WaitingPaper[] {
  const { id } = useLearner();
  const exam = { syllabus, grade, discipline };
  return (
    useRecordsQuery(['practice', 'printed', id, exam], (records) =>
      waitingPapers(records, id, exam),
    ).data ?? []
  );
}

export function useUnsavedCount(): number {
  return useStore(useOpenRecords().outbox.state, ({ unsavedCount }) => unsavedCount);
}

export function useResetRecords(): (learnerIds: readonly string[]) => Promise<void> {
  const { outbox } = useOpenRecords();
  return (learnerIds) => outbox.post((tx) => deleteRecords(tx, learnerIds), TOPICS);
}

export function useMoveChain(): (chainId: string, learnerId: string) => Promise<void> {
  const { outbox } = useOpenRecords();
  return (chainId, learnerId) => outbox.post((tx) => moveChain(tx, chainId, learnerId), TOPICS);
}
