import { useContext, useEffect, useEffectEvent, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Session } from '@/core/session/session';
import { useTranslation } from '@/i18n';
import type { SaveSession } from '@/records';
import { Screen } from '@/ui/layout/screen';
import { SchemeContext } from '@/ui/theme/theme';

import { OnPaperStage } from '../paper/on-paper-stage';
import { PaperHeader } from '../paper/paper-header';
import { StripDialog } from '../paper/strip-dialog';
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
  const { t } = useTranslation();
  const running = useSession(session, save);
  const { actor, view } = running;
  const { phase, asking } = view;

  const reportEnd = useEffectEvent(() => {
    const { context } = actor.getSnapshot();
    onEnd(context.session, context.hasQuit === true);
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
  const { order, isOnPaper } = view.plan.policy;
  const Header = order === 'free' ? PaperHeader : SessionHeader;
  const Stage = isOnPaper ? OnPaperStage : SessionStage;
  return (
    <View style={styles.fill} onStartShouldSetResponderCapture={noteTouch}>
      <SchemeContext value={phase === 'flashing' || phase === 'held' ? 'dark' : scheme}>
        <Screen header={isOpen && <Header {...running} />}>
          {isOpen && <Stage {...running} />}
        </Screen>
      </SchemeContext>
      {isOpen && asking === 'quit' && (
        <QuitDialog
          message={
            isOnPaper
              ? t(view.pensDown ? 'exam.onPaper.leaveTyping' : 'exam.onPaper.leaveClock')
              : undefined
          }
          onStay={() => actor.send({ type: 'STAY' })}
          onQuit={() => actor.send({ type: 'QUIT' })}
        />
      )}
      {isOpen && (asking === 'handIn' || asking === 'finishEarly') && (
        <HandInDialog actor={actor} isEarly={asking === 'finishEarly'} />
      )}
      {isOpen && asking === 'strip' && <StripDialog {...running} />}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
