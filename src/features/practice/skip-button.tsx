import { useState, type ReactElement } from 'react';

import { useTranslation } from '@/i18n';
import { Button } from '@/ui/controls/button';
import { Dialog } from '@/ui/layout/dialog';
import { ACTION } from '@/ui/layout/workbench';

import { nextOpenIndex } from './session/round';
import type { Session } from './session/use-session';

/** Skips a problem. At the end of the paper it asks whether to go round again or hand in. */
export function SkipButton({ state: { context: round }, send }: Session): ReactElement {
  const { t } = useTranslation();
  const [isAsking, setAsking] = useState(false);
  const isAtEnd = nextOpenIndex(round) <= round.index;
  const open = round.answers.filter((answer) => !answer).length;

  function skip(): void {
    setAsking(false);
    send({ type: 'SKIP' });
  }

  return (
    <>
      <Button
        testID="skip"
        kind="secondary"
        label={t('practice.skip')}
        onPress={isAtEnd ? () => setAsking(true) : skip}
        style={ACTION.minor}
      />
      {isAsking && (
        <Dialog
          title={t('practice.handIn.title')}
          message={t('practice.handIn.message', { open })}
          onDismiss={() => setAsking(false)}
        >
          <Button testID="go-round" label={t('practice.handIn.goBack')} onPress={skip} />
          <Button
            testID="hand-in"
            kind="secondary"
            label={t('practice.handIn.confirm')}
            onPress={() => send({ type: 'HAND_IN' })}
          />
        </Dialog>
      )}
    </>
  );
}
