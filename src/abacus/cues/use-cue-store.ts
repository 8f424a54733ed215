import { useEffect, useState } from 'react';
import { createStore } from 'zustand';

import type { CueStore, Stroke } from './stroke';

/** Takes the cues as a store or as they stand, and gives a store either way. */
export function useCueStore(cues: Stroke | CueStore | undefined): CueStore | undefined {
  const isStore = cues !== undefined && 'getState' in cues;
  const stroke = isStore ? undefined : cues;
  const [own] = useState(() => createStore(() => ({ cues: stroke ?? [] })));
  // After the layout effects, in which a demonstration moves the beads under the hand.
  useEffect(() => own.setState({ cues: stroke ?? [] }), [own, stroke]);
  return isStore ? cues : cues && own;
}
