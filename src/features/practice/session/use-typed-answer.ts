import { itemOf } from '@/core/session/session';
import { useNumberEntry, type NumberEntry } from '@/ui/controls/use-number-entry';

import type { RunningSession } from './use-session';

/** The text of the item in hand, which the session keeps. */
export function useTypedAnswer({ actor, view }: RunningSession): NumberEntry {
  const { input } = itemOf(view);
  return useNumberEntry(view.typed, (change) => actor.send({ type: 'TYPE', change }), {
    decimals: input.kind === 'keypad' && input.decimals,
  });
}
