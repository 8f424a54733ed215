import { useState, type ReactElement } from 'react';

import { useTranslation } from '@/i18n';

import { Button } from './button';
import { Dialog } from '../layout/dialog';
import { Text } from '../theme/text';
import { TextField } from './text-field';

interface ConfirmByWordProps {
  title: string;
  /** Names whose records are at stake. */
  warning: string;
  onConfirm: () => void;
  onCancel: () => void;
}

/** An older child can pass the gate, so losing records also takes a typed word. */
export function ConfirmByWord({
  title,
  warning,
  onConfirm,
  onCancel,
}: ConfirmByWordProps): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const [isRefused, setRefused] = useState(false);
  const word = t('learners.word');

  function confirm(): void {
    const plain = typed
      .normalize('NFKC')
      .replace(/[\s.。"“”「」]/g, '')
      .toLowerCase();
    if (t('learners.spellings').split(' ').includes(plain)) onConfirm();
    else setRefused(true);
  }

  return (
    <Dialog title={title} onDismiss={onCancel}>
      <Text role="note" color="inkSoft">
        {warning}
      </Text>
      <TextField
        testID="confirm-word"
        label={t('learners.typeWord', { word })}
        complaint={isRefused ? t('learners.wrongWord', { word }) : undefined}
        autoCapitalize="none"
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={confirm}
      />
      <Button testID="confirm" kind="danger" label={title} onPress={confirm} />
      <Button testID="cancel" label={t('common.cancel')} onPress={onCancel} />
    </Dialog>
  );
}
