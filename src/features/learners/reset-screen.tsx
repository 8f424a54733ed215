import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';

import { ParentalGate } from '@/features/gate';
import { useTranslation } from '@/i18n';
import { useResetRecords, useUnsavedCount } from '@/records';
import { Portrait } from '@/ui/art/portrait';
import { Button } from '@/ui/controls/button';
import { ConfirmByWord } from '@/ui/controls/confirm-by-word';
import { LinkRow } from '@/ui/controls/link-row';
import { useIsCovered } from '@/ui/layout/coverable';
import { Header } from '@/ui/layout/header';
import { goBack } from '@/ui/navigation/navigation';
import { Notice } from '@/ui/layout/notice';
import { ScrollScreen } from '@/ui/layout/screen';

import { useNamedLearners } from './identity';

export function ResetScreen(): ReactElement {
  return (
    <ParentalGate>
      <ResetChoices />
    </ParentalGate>
  );
}

function ResetChoices(): ReactElement {
  const { t } = useTranslation();
  const learners = useNamedLearners();
  const resetRecords = useResetRecords();
  const [chosen, setChosen] = useState<typeof learners>();
  const [doneMessage, setDoneMessage] = useState<string>();
  const isSaved = useUnsavedCount() === 0;
  const isCovered = useIsCovered();
  // It tells of one reset, so it ends with the visit or when another is begun.
  if (doneMessage && (isCovered || chosen)) setDoneMessage(undefined);
  const isDone = doneMessage !== undefined && isSaved;
  const hasSiblings = learners.length > 1;
  const names = chosen
    ?.map(({ learner, name }) => (hasSiblings || learner.name ? name : t('learners.thisDevice')))
    .join(t('learners.separator'));

  function reset(ids: string[]): void {
    setChosen(undefined);
    void resetRecords(ids).then(() => setDoneMessage(t('learners.resetDone', { names })));
  }

  return (
    <ScrollScreen header={<Header title={t('settings.forParents')} />}>
      <Notice icon={Trash} title={t('learners.reset')} message={isDone ? doneMessage : undefined}>
        {hasSiblings &&
          learners.map((one, index) => (
            <LinkRow
              key={one.learner.id}
              testID={`reset-${index + 1}`}
              picture={<Portrait animal={one.learner.picture} size={40} />}
              label={t('learners.resetOne', { name: one.name })}
              onPress={() => setChosen([one])}
            />
          ))}
        <Button
          testID="reset-all"
          kind="danger"
          label={t(hasSiblings ? 'learners.resetAll' : 'learners.reset')}
          onPress={() => setChosen(learners)}
        />
        {isDone && <Button label={t('pro.done')} onPress={goBack} />}
      </Notice>
      {chosen && (
        <ConfirmByWord
          title={t('learners.reset')}
          warning={t('learners.resetWarning', { names })}
          onConfirm={() => reset(chosen.map(({ learner }) => learner.id))}
          onCancel={() => setChosen(undefined)}
        />
      )}
    </ScrollScreen>
  );
}
