import { useActorRef, useSelector } from '@xstate/react';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect } from 'react';

import { onForegroundChange } from '@/platform/foreground';
import { useSessionLog } from '@/records';
import { goBack } from '@/ui/navigation/navigation';

import type { SessionPlan } from './round';
import { sessionMachine, type SessionEvent, type SessionSnapshot } from './session-machine';

export interface Session {
  readonly state: SessionSnapshot;
  readonly send: (event: SessionEvent) => void;
}

/** Runs the plan that it is first given, and ties it to the app's life and the back button. */
export function useSession(plan: SessionPlan): Session {
  const log = useSessionLog();
  const actor = useActorRef(sessionMachine, { input: { plan, log, now: () => Date.now() } });
  const { send } = actor;
  // The screen stands still while an answer is written, so its mark cannot show before it is safe.
  const state = useSelector(
    actor,
    (snapshot) => snapshot,
    (shown, next) => shown === next || next.hasTag('writing'),
  );

  useEffect(
    () =>
      onForegroundChange((inForeground) =>
        send({ type: inForeground ? 'FOREGROUND' : 'BACKGROUND' }),
      ),
    [send],
  );

  usePreventRemove(state.matches('running'), () => send({ type: 'ASK_TO_QUIT' }));

  const hasLeft = state.matches('left');
  useEffect(() => {
    if (hasLeft) goBack();
  }, [hasLeft]);

  return { state, send };
}
