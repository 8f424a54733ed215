import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';

import { ParentalGate } from '@/features/gate';
import { useTranslation } from '@/i18n';
import { useResetRecords, useUnsavedCount } from '@/records';
import { Portrait } from '@/ui/art/portrait';
import { Button } from '@/ui/controls/button';
import { ConfirmByWord } from '@/ui/controls/confirm-by-word';
import { LinkRow } from '@/ui/controls/link-row';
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
  const [isDone, setDone] = useState(false);
  const isSaved = useUnsavedCount() === 0;
  const hasSiblings = learners.length > 1;
  const names = chosen?.map(({ learner, name }) =>
    hasSiblings || learner.name ? name : t('learners.thisDevice'),
  );

  function reset(ids: string[]): void {
    setChosen(undefined);
    void resetRecords(ids).then(() => setDone(true));
  }

  return (
    <ScrollScreen header={<Header title={t('settings.forParents')} />}>
      <Notice
        icon={Trash}
        title={t('learners.reset')}
        message={isDone && isSaved ? t('learners.resetDone') : undefined}
      >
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
        {isDone && isSaved && <Button label={t('pro.done')} onPress={goBack} />}
      </Notice>
      {chosen && (
        <ConfirmByWord
          title={t('learners.reset')}
          warning={t('learners.resetWarning', { names: names?.join(t('learners.separator')) })}
          onConfirm={() => reset(chosen.map(({ learner }) => learner.id))}
          onCancel={() => setChosen(undefined)}
        />
      )}
    </ScrollScreen>
  );
}
