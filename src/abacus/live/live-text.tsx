import { useSyncExternalStore, type ReactElement } from 'react';

import { Text } from '@/ui/theme/text';

import type { LiveTextProps } from './live';

/** Text that follows a store. While it is empty it takes no room. */
export function LiveText<State>({
  store,
  select,
  ...props
}: LiveTextProps<State>): ReactElement | null {
  const text = useSyncExternalStore(store.subscribe, () => select(store.getState()));
  return text === '' ? null : <Text {...props}>{text}</Text>;
}
