import DoorOpen from 'lucide-react-native/icons/door-open';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';

import { useTranslation } from '@/i18n';
import { Button } from '@/ui/controls/button';
import { Dialog } from '@/ui/layout/dialog';

export function QuitDialog({
  message,
  onStay,
  onQuit,
}: {
  message?: string;
  onStay: () => void;
  onQuit: () => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Dialog
      title={t('practice.quit.title')}
      message={message ?? t('practice.quit.message')}
      onDismiss={onStay}
    >
      <Button
        testID="quit-stay"
        icon={Play}
        isIconSolid
        label={t('practice.quit.stay')}
        onPress={onStay}
      />
      <Button
        testID="quit-confirm"
        kind="secondary"
        icon={DoorOpen}
        label={t('practice.quit.leave')}
        onPress={onQuit}
      />
    </Dialog>
  );
}
