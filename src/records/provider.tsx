import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { startCoach, type LoadCoach } from './coaching';
import { openRecords, type Records } from './database';
import { loadHousehold, type Household } from './household';
import { createOutbox, type Outbox } from './outbox';

export interface OpenRecords {
  readonly records: Records;
  readonly outbox: Outbox;
  readonly household: StoreApi<Household>;
  readonly queries: QueryClient;
}

export async function startRecords(
  onDamage: () => void,
  loadCoach: LoadCoach,
): Promise<OpenRecords> {
  const records = await openRecords(onDamage);
  const household = await loadHousehold(records);
  const outbox = createOutbox(records);
  const queries = new QueryClient({
    // The database is on the device: it is never offline, and changes only when we write to it.
    defaultOptions: { queries: { networkMode: 'always', staleTime: Infinity, retry: false } },
  });
  outbox.state.subscribe(({ outdated }) =>
    new Set(outdated).forEach((topic) => void queries.invalidateQueries({ queryKey: [topic] })),
  );
  startCoach(
    records,
    outbox,
    loadCoach,
    () => void queries.invalidateQueries({ queryKey: ['skills'] }),
  );
  return { records, outbox, household: createStore(() => household), queries };
}

const RecordsContext = createContext<OpenRecords | undefined>(undefined);

export function useOpenRecords(): OpenRecords {
  const open = useContext(RecordsContext);
  if (!open) throw new Error('The records are used outside their provider');
  return open;
}

export function RecordsProvider({
  open,
  children,
}: {
  open: OpenRecords;
  children: ReactNode;
}): ReactElement {
  return (
    <RecordsContext value={open}>
      <QueryClientProvider client={open.queries}>{children}</QueryClientProvider>
    </RecordsContext>
  );
}
