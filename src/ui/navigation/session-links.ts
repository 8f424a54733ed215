import type { Href } from 'expo-router';

import type { Wish } from '@/core/planners/wish';

export function sessionPath(wish: Wish): string {
  const { kind } = wish;
  if (kind === 'lesson') return `/lesson/${wish.lesson}`;
  if (kind === 'today' || kind === 'extra' || kind === 'placement') return '/today';
  return kind === 'exam' || kind === 'unit' ? `/${kind}` : '/session';
}

/** Starts the wish, or with `chain` goes back to the one that it has already led to. */
export function sessionHref(wish: Wish, chain?: string): Href {
  return { pathname: sessionPath(wish), params: { ...wish, ...(chain && { chain }) } };
}
