import {
  useQuery,
  type QueryKey,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useMemo, useSyncExternalStore } from 'react';

import { useToday } from '@/platform/local-day';

import { dailyStats } from './daily-stats';
import type { Records } from './database';
import { loadSession, passesOf, type GradePass } from './history';
import { useLearner } from './household-hooks';
import { useStore } from './provider';
import { createSessionLog, type SessionLog } from './session-log';
import { deleteRecords, reassignSession } from './tidy';

export function useRecords(): Records {
  return useStore().records;
}

/** Runs again after every write, but only once its screen is in front. */
export function useRecordsQuery<T>(
  queryKey: QueryKey,
  query: (records: Records) => Promise<T>,
  options?: Pick<UseQueryOptions<T>, 'placeholderData'>,
): UseQueryResult<T> {
  const records = useRecords();
  return useQuery({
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

export function useTodayCount(): number | undefined {
  const { id } = useLearner();
  const today = useToday();
  return useRecordsQuery(['days', id, today, today], (records) =>
    dailyStats(records, id, today, today),
  ).data?.[0]?.problems;
}

/** Undefined while it loads, and null if there is no such session. */
export function useStoredSession(id: string): Awaited<ReturnType<typeof loadSession>> | null {
  const { data, isError } = useRecordsQuery(
    ['session', id],
    async (records) => (await loadSession(records, id)) ?? null,
  );
  return isError ? null : data;
}

export function useSessionLog(): SessionLog {
  const { outbox } = useStore();
  return useMemo(() => createSessionLog(outbox), [outbox]);
}

export function useUnsavedCount(): number {
  const { outbox } = useStore();
  return useSyncExternalStore(outbox.subscribe, outbox.unsavedCount);
}

export function useResetRecords(): (learnerIds: readonly string[]) => Promise<void> {
  const { outbox } = useStore();
  return (learnerIds) => outbox.post((tx) => deleteRecords(tx, learnerIds));
}

export function useMoveSession(): (sessionId: string, learnerId: string) => Promise<void> {
  const { outbox } = useStore();
  return (sessionId, learnerId) => outbox.post((tx) => reassignSession(tx, sessionId, learnerId));
}
