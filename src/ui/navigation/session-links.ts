import type { Href } from 'expo-router';

import type { Exercise } from '@/core/planners/exercise';

export function sessionHref(exercise: Exercise): Href {
  return { pathname: '/session', params: { ...exercise } };
}

/** Retries the wrong problems of a stored session. */
export function retryHref(sessionId: string): Href {
  return { pathname: '/session', params: { retry: sessionId } };
}
