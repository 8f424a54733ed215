import type { Live } from '@/abacus';
import type { Beat } from '@/core/coach/lesson/beats';
import type { Picture } from '@/core/coach/lesson/pictures';

import type { Words } from './words';

/** What is shown and said of an item. It can follow the beads without rendering the screen. */
export interface Scene extends Live<Beat & Words> {
  /** All that it can come to show. They are drawn beforehand, and then only uncovered. */
  readonly pictures: readonly Picture[];
}

export function still<State>(state: State): Live<State> {
  return { getState: () => state, subscribe: () => () => undefined };
}

export function stillScene(beat: Beat, words: Words): Scene {
  return { ...still({ ...beat, ...words }), pictures: beat.picture ? [beat.picture] : [] };
}
