import type { ReactElement } from 'react';

import type { TextProps } from '@/ui/theme/text';

// What changes with every bead move follows a store. On a phone only that one part renders, away
// from the beads' thread. In a browser, which has one thread, it is written straight to the page.

/** The reading half of a zustand store. */
export interface Live<State> {
  getState(): State;
  subscribe(listener: () => void): () => void;
}

export interface LiveProps<State, Shown> {
  store: Live<State>;
  select: (state: State) => Shown;
}

export type LiveTextProps<State> = LiveProps<State, string> & Omit<TextProps, 'children' | 'ref'>;

/** Where a sprite stands in its parent, and how it looks there. */
export interface Pose {
  readonly x: number;
  readonly y: number;
  /** The name of the face to show, if there are several. */
  readonly face?: string;
  /** Around the middle of the face. */
  readonly scale?: number;
  /** How long it takes to get there. It jumps if this is left out, or if motion is reduced. */
  readonly glideMs?: number;
  readonly testID?: string;
}

/** With no pose, a sprite is hidden. */
export interface SpriteProps<State> extends LiveProps<State, Pose | undefined> {
  children?: ReactElement;
  faces?: Readonly<Record<string, ReactElement>>;
}
