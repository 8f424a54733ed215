import { useContext, useEffect, useEffectEvent, type ReactElement } from 'react';

import { Screen } from '@/ui/layout/screen';
import { SchemeContext } from '@/ui/theme/theme';

import { QuitDialog } from './quit-dialog';
import { SessionHeader } from './session-header';
import { SessionStage } from './session-stage';
import type { Round, SessionPlan } from './session/round';
import { useSession } from './session/use-session';

interface SessionRunnerProps {
  plan: SessionPlan;
  /** Called when the session finishes or a long pause ends it, but not when the child quits. */
  onEnd: (round: Round) => void;
}

export function SessionRunner({ plan, onEnd }: SessionRunnerProps): ReactElement {
  const session = useSession(plan);
  const { state, send } = session;

  const hasEnded = state.matches('result');
  const reportEnd = useEffectEvent(() => onEnd(state.context));
  useEffect(() => {
    if (hasEnded) reportEnd();
  }, [hasEnded]);

  const scheme = useContext(SchemeContext);
  const isRunning = state.matches('running');
  const isDark = state.matches({ running: 'flashing' }) || state.matches({ running: 'held' });
  return (
    <>
      <SchemeContext value={isDark ? 'dark' : scheme}>
        <Screen header={isRunning && <SessionHeader {...session} />}>
          {isRunning && <SessionStage {...session} />}
        </Screen>
      </SchemeContext>
      {isRunning && state.context.isAskingToQuit && (
        <QuitDialog onStay={() => send({ type: 'STAY' })} onQuit={() => send({ type: 'QUIT' })} />
      )}
    </>
  );
}
