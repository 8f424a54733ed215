import { useEffect, useState } from 'react';

import { tick, timeLeftMs } from '@/core/session/timing';
import { clockTime } from '@/i18n/durations';

import type { SessionActor } from './session-machine';

const REFRESH_MS = 200;

function secondsLeft(actor: SessionActor): number {
  const { session, now } = actor.getSnapshot().context;
  return Math.ceil(timeLeftMs(tick(session, now())) / 1000);
}

/** Ticks on its own, so that the rest of the screen stays still. `share` is of the whole limit. */
export function useTimeLeft(actor: SessionActor): { time: string; share: number } {
  const [seconds, setSeconds] = useState(() => secondsLeft(actor));
  useEffect(() => {
    const timer = setInterval(() => {
      const left = secondsLeft(actor);
      // An answer that is being written is no longer due.
      if (left !== Infinity) setSeconds(left);
    }, REFRESH_MS);
    return () => clearInterval(timer);
  }, [actor]);

  const { limitMs, answerLimitMs = Infinity } = actor.getSnapshot().context.session.plan.policy;
  const ms = seconds * 1000;
  return { time: clockTime(ms), share: ms / (limitMs ?? answerLimitMs) };
}
