import { onwardFrom, type Onward } from '@/core/planners/onward';
import { useIsPro } from '@/purchases';
import {
  chainOfSession,
  usePasses,
  useRecordsQuery,
  type ChainSession,
  type Records,
} from '@/records';

interface WayOn {
  /** The session itself, or the one that its retries began from. */
  readonly origin: ChainSession;
  readonly onward: Onward | undefined;
}

async function originOf(records: Records, session: ChainSession): Promise<ChainSession> {
  const { retryOf } = session.plan;
  const chain = retryOf === undefined ? undefined : await chainOfSession(records, retryOf);
  const parent = chain?.sessions.find(({ id }) => id === retryOf);
  return parent ? originOf(records, parent) : session;
}

/** What a result suggests. A retry keeps what its session earned, and has none until that is read. */
export function useWayOn(session: ChainSession): WayOn | undefined {
  const isPro = useIsPro();
  const passes = usePasses() ?? [];
  const { data: origin = session, isPending } = useRecordsQuery(
    ['practice', 'origin', session.id],
    (records) => originOf(records, session),
  );
  if (origin.plan.retryOf) return isPending ? undefined : { origin, onward: undefined };
  return { origin, onward: onwardFrom(origin, { isPro, passes }) };
}
