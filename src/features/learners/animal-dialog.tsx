import type { ReactElement } from 'react';

import { useTranslation } from '@/i18n';
import { useChangeLearner, useLearner } from '@/records';
import { Dialog } from '@/ui/layout/dialog';

import { AnimalChoices } from './animal-choices';

/** A child's own choice, so it has no gate. Any animal closes it, the present one too. */
export function AnimalDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const changeLearner = useChangeLearner();
  return (
    <Dialog title={t('learners.pickAnimal')} onDismiss={onClose}>
      <AnimalChoices
        value={useLearner().picture}
        onChange={(picture) => {
          changeLearner({ picture });
          onClose();
        }}
      />
    </Dialog>
  );
}
