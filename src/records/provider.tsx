import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import {
  createContext,
  useContext,
  useEffect,
  useState,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
} from 'react';

import { openRecords, type Records } from './database';
import { loadHousehold, type Household } from './household';
import { createOutbox, type Outbox } from './outbox';
import { closeOpenSessions } from './session-log';

export interface OpenRecords {
  readonly records: Records;
  readonly outbox: Outbox;
  readonly household: Household;
}

export async function startRecords(onDamage: () => void): Promise<OpenRecords> {
  const records = await openRecords(onDamage);
  const household = await loadHousehold(records);
  const outbox = createOutbox(records);
  void outbox.post(closeOpenSessions);
  return { records, outbox, household };
}

interface Store extends OpenRecords {
  readonly setHousehold: Dispatch<SetStateAction<Household>>;
}

const StoreContext = createContext<Store | undefined>(undefined);

export function useStore(): Store {
  const store = useContext(StoreContext);
  if (!store) throw new Error('The records are used outside their provider');
  return store;
}

const createQueryClient = (): QueryClient =>
  new QueryClient({
    // The database is on the device: it is never offline, and changes only when we write to it.
    defaultOptions: { queries: { networkMode: 'always', staleTime: Infinity, retry: false } },
  });

export function RecordsProvider({
  open,
  children,
}: {
  open: OpenRecords;
  children: ReactNode;
}): ReactElement {
  const [household, setHousehold] = useState(open.household);
  const [queries] = useState(createQueryClient);
  useEffect(() => open.outbox.subscribe(() => void queries.invalidateQueries()), [open, queries]);
  return (
    <StoreContext value={{ ...open, household, setHousehold }}>
      <QueryClientProvider client={queries}>{children}</QueryClientProvider>
    </StoreContext>
  );
}
