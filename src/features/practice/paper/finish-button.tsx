import type { ReactElement } from 'react';

import { useTranslation } from '@/i18n';
import { Button, type ButtonProps } from '@/ui/controls/button';

import type { SessionActor } from '../session/session-machine';

/** Ends a paper early. It asks first. */
export function FinishButton({
  actor,
  ...look
}: Pick<ButtonProps, 'kind' | 'style'> & { actor: SessionActor }): ReactElement {
  const { t } = useTranslation();
  return (
    <Button
      kind="secondary"
      {...look}
      testID="finish"
      label={t('exam.finish')}
      onPress={() => actor.send({ type: 'ASK', about: 'finishEarly' })}
    />
  );
}
