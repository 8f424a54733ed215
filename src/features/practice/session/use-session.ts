import { useActor } from '@xstate/react';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect } from 'react';

import { onForegroundChange } from '@/platform/foreground';
import { useSessionLog } from '@/records';
import { goBack } from '@/ui/navigation';

import type { SessionPlan } from './round';
import { sessionMachine, type SessionEvent, type SessionSnapshot } from './session-machine';

export interface Session {
  readonly state: SessionSnapshot;
  readonly send: (event: SessionEvent) => void;
}

/** Runs the plan that it is first given, and ties it to the app's life and the back button. */
export function useSession(plan: SessionPlan): Session {
  const log = useSessionLog();
  const [state, send] = useActor(sessionMachine, { input: { plan, log, now: () => Date.now() } });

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
