import { useState, type ReactElement } from 'react';

import { useTranslation } from '@/i18n';
import type { Learner } from '@/records';
import { Button } from '@/ui/controls/button';
import { Dialog } from '@/ui/layout/dialog';
import { TextField } from '@/ui/controls/text-field';

import { AnimalChoices } from './animal-choices';
import { faultOfName, MAX_NAME_LENGTH, tidyName } from './names';

interface LearnerFormProps {
  learner: Learner;
  /** What the others are called. */
  takenNames: readonly string[];
  onSave: (learner: Learner) => void;
  onCancel: () => void;
  /** Absent for a new learner, and for the only one. */
  onRemove?: () => void;
}

export function LearnerForm({
  learner,
  takenNames,
  onSave,
  onCancel,
  onRemove,
}: LearnerFormProps): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useState(learner.name);
  const [picture, setPicture] = useState(learner.picture);
  const [complaint, setComplaint] = useState<string>();

  function save(): void {
    const name = tidyName(typed);
    const fault = faultOfName(name, takenNames);
    if (fault) setComplaint(t(`learners.${fault}`, { max: MAX_NAME_LENGTH }));
    else onSave({ ...learner, name, picture });
  }

  return (
    <Dialog title={t('learners.edit')} onDismiss={onCancel}>
      <TextField
        testID="learner-name"
        label={t('learners.name')}
        complaint={complaint}
        value={typed}
        onChangeText={(text) => {
          setTyped(text);
          setComplaint(undefined);
        }}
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
