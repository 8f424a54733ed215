import { useState, type ReactElement } from 'react';

import { useTranslation } from '@/i18n';
import type { Learner } from '@/records';
import { Button } from '@/ui/controls/button';
import { Dialog } from '@/ui/layout/dialog';
import { TextField } from '@/ui/controls/text-field';

import { AnimalChoices } from './animal-choices';

const MAX_NAME_LENGTH = 24;

interface LearnerFormProps {
  learner: Learner;
  onSave: (learner: Learner) => void;
  onCancel: () => void;
  /** Absent for a new learner, and for the only one. */
  onRemove?: () => void;
}

export function LearnerForm({
  learner,
  onSave,
  onCancel,
  onRemove,
}: LearnerFormProps): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useState(learner.name);
  const [picture, setPicture] = useState(learner.picture);
  const [complaint, setComplaint] = useState<string>();

  function save(): void {
    const name = typed.normalize('NFC').replace(/\s+/g, ' ').trim();
    if (name === '') setComplaint(t('learners.nameMissing'));
    else if ([...name].length > MAX_NAME_LENGTH)
      setComplaint(t('learners.nameTooLong', { max: MAX_NAME_LENGTH }));
    else onSave({ ...learner, name, picture });
  }

  return (
    <Dialog title={t('learners.edit')} onDismiss={onCancel}>
      <TextField
        testID="learner-name"
        label={t('learners.name')}
        complaint={complaint}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={save}
      />
      <AnimalChoices value={picture} onChange={setPicture} />
      <Button testID="save" label={t('learners.save')} onPress={save} />
      {onRemove && (
        <Button testID="remove" kind="danger" label={t('learners.remove')} onPress={onRemove} />
      )}
      <Button testID="cancel" kind="quiet" label={t('common.cancel')} onPress={onCancel} />
    </Dialog>
  );
}
