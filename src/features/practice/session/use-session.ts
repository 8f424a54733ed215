import { shallowEqual, useActorRef, useSelector } from '@xstate/react';
import { useEffect, useState } from 'react';

import { seededRandom } from '@/core/number/random';
import { workOf, type Session } from '@/core/session/session';
import type { Trace } from '@/core/soroban/trace';
import { now } from '@/platform/clock';
import { isInForeground, onForegroundChange } from '@/platform/foreground';
import { newSeed } from '@/platform/ids';
import type { SaveSession } from '@/records';
import { useAskBeforeLeaving } from '@/ui/navigation/use-ask-before-leaving';

import { sessionMachine, type SessionActor } from './session-machine';
import { viewOf, type SessionView } from './session-view';

export interface RunningSession {
  readonly actor: SessionActor;
  readonly view: SessionView;
}

/** The moves so far on the item that is shown. The view leaves them out. */
export function traceOf({ actor, view }: RunningSession): Trace {
  return workOf({ ...actor.getSnapshot().context.session, index: view.index }).trace;
}

/** The screen stands still while an answer is written, so its mark cannot show before it is safe. */
function looksTheSame(shown: SessionView, next: SessionView): boolean {
  return next.phase === 'writing' || shallowEqual(shown, next);
}

/** Runs the session that it is first given, and ties it to the app's life and to every way out. */
export function useSession(session: Session, save: SaveSession): RunningSession {
  const [input] = useState(() => ({
    session,
    save,
    now,
    random: seededRandom(newSeed()),
    isInForeground: isInForeground(),
  }));
  const actor = useActorRef(sessionMachine, { input });
  const view = useSelector(actor, viewOf, looksTheSame);

  useEffect(
    () =>
      onForegroundChange((inForeground) =>
        actor.send({ type: inForeground ? 'FOREGROUND' : 'BACKGROUND' }),
      ),
    [actor],
  );
  useAskBeforeLeaving(true, () => actor.send({ type: 'ASK_TO_QUIT' }));

  return { actor, view };
}
