import { useContext, useEffect, useEffectEvent, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Session } from '@/core/session/session';
import type { SaveSession } from '@/records';
import { Screen } from '@/ui/layout/screen';
import { SchemeContext } from '@/ui/theme/theme';

import { HandInDialog } from './hand-in-dialog';
import { QuitDialog } from './quit-dialog';
import { SessionHeader } from './session-header';
import { SessionStage } from './session-stage';
import { useSession } from './use-session';

interface SessionRunnerProps {
  session: Session;
  save: SaveSession;
  /** Called once the session has ended, in whatever way, and is stored. */
  onEnd: (session: Session, hasQuit: boolean) => void;
}

/** The one screen on which every plan is worked. */
export function SessionRunner({ session, save, onEnd }: SessionRunnerProps): ReactElement {
  const running = useSession(session, save);
  const { actor, view } = running;
  const { phase, asking } = view;

  const reportEnd = useEffectEvent(() => {
    const { context } = actor.getSnapshot();
    onEnd(context.session, context.asking === 'quit');
  });
  useEffect(() => {
    if (phase === 'result') reportEnd();
  }, [phase]);

  function noteTouch(): boolean {
    actor.send({ type: 'TOUCH' });
    return false;
  }

  const scheme = useContext(SchemeContext);
  const isOpen = phase !== 'result' && phase !== 'writing';
  return (
    <View style={styles.fill} onStartShouldSetResponderCapture={noteTouch}>
      <SchemeContext value={phase === 'flashing' || phase === 'held' ? 'dark' : scheme}>
        <Screen header={isOpen && <SessionHeader {...running} />}>
          {isOpen && <SessionStage {...running} />}
        </Screen>
      </SchemeContext>
      {isOpen && asking === 'quit' && (
        <QuitDialog
          onStay={() => actor.send({ type: 'STAY' })}
          onQuit={() => actor.send({ type: 'QUIT' })}
        />
      )}
      {isOpen && asking === 'handIn' && <HandInDialog actor={actor} />}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
