import { useSelector } from '@xstate/react';
import type { ReactElement } from 'react';

import { answeredItems } from '@/core/session/free-order';
import { useTranslation } from '@/i18n';
import { Button } from '@/ui/controls/button';
import { Dialog } from '@/ui/layout/dialog';

import type { SessionActor, SessionSnapshot } from './session-machine';

/** Undefined while the answers are still on paper. */
function unansweredCount({ context: { session } }: SessionSnapshot): number | undefined {
  if (session.plan.policy.isOnPaper && !session.pensDown) return undefined;
  return answeredItems(session).filter((isAnswered) => !isAnswered).length;
}

interface HandInDialogProps {
  actor: SessionActor;
  /** The child asked to finish, and has a problem in hand to go back to. */
  isEarly: boolean;
}

/** Before a paper is taken in: go on with it, or hand it in. */
export function HandInDialog({ actor, isEarly }: HandInDialogProps): ReactElement {
  const { t } = useTranslation();
  const open = useSelector(actor, unansweredCount);
  const stay = (): void => actor.send({ type: 'STAY' });
  const handIn = (): void => actor.send({ type: 'HAND_IN' });
  if (open === undefined) {
    return (
      <Dialog title={t('exam.onPaper.stopClock')} onDismiss={stay}>
        <Button testID="go-round" label={t('practice.quit.stay')} onPress={stay} />
        <Button
          testID="hand-in"
          kind="secondary"
          label={t('exam.onPaper.typeNow')}
          onPress={handIn}
        />
      </Dialog>
    );
  }
  const goRound = open > 0 ? 'practice.handIn.goBack' : 'practice.handIn.lookAgain';
  return (
    <Dialog
      title={t('practice.handIn.title')}
      message={open > 0 ? t('practice.handIn.message', { open }) : t('practice.handIn.allAnswered')}
      onDismiss={stay}
    >
      <Button
        testID="go-round"
        kind={open > 0 ? 'primary' : 'secondary'}
        label={t(isEarly ? 'practice.quit.stay' : goRound)}
        onPress={() => actor.send({ type: isEarly ? 'STAY' : 'GO_ROUND' })}
      />
      <Button
        testID="hand-in"
        kind={open > 0 ? 'secondary' : 'primary'}
        label={t('practice.handIn.confirm')}
        onPress={handIn}
      />
    </Dialog>
  );
}
