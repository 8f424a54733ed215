import { useSelector } from '@xstate/react';
import type { ReactElement } from 'react';

import { handIn } from '@/core/session/answering';
import { scoreOf } from '@/core/session/score';
import { useTranslation } from '@/i18n';
import { Button } from '@/ui/controls/button';
import { Dialog } from '@/ui/layout/dialog';

import type { SessionActor, SessionSnapshot } from './session-machine';

function unansweredCount({ context }: SessionSnapshot): number {
  const { total, answered } = scoreOf(handIn(context.session, 'finished'));
  return total - answered;
}

/** At the end of a paper: go round again, or hand it in. */
export function HandInDialog({ actor }: { actor: SessionActor }): ReactElement {
  const { t } = useTranslation();
  const open = useSelector(actor, unansweredCount);
  return (
    <Dialog
      title={t('practice.handIn.title')}
      message={open > 0 ? t('practice.handIn.message', { open }) : t('practice.handIn.allAnswered')}
      onDismiss={() => actor.send({ type: 'STAY' })}
    >
      <Button
        testID="go-round"
        kind={open > 0 ? 'primary' : 'secondary'}
        label={t(open > 0 ? 'practice.handIn.goBack' : 'practice.handIn.lookAgain')}
        onPress={() => actor.send({ type: 'GO_ROUND' })}
      />
      <Button
        testID="hand-in"
        kind={open > 0 ? 'secondary' : 'primary'}
        label={t('practice.handIn.confirm')}
        onPress={() => actor.send({ type: 'HAND_IN' })}
      />
    </Dialog>
  );
}
