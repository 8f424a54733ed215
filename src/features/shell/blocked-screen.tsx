import { reloadAppAsync } from 'expo';
import AppWindow from 'lucide-react-native/icons/app-window';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { useState, type ReactElement } from 'react';

import { useTranslation } from '@/i18n';
import { setRecordsAside, type Trouble } from '@/records';
import { Button } from '@/ui/controls/button';
import { ConfirmByWord } from '@/ui/controls/confirm-by-word';
import { Notice } from '@/ui/layout/notice';
import { ScrollScreen } from '@/ui/layout/screen';

/** Why the app cannot start, and the parent's choices. */
export function BlockedScreen({ cause }: { cause: Trouble | 'elsewhere' }): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setConfirming] = useState(false);
  const reload = (): void => void reloadAppAsync();
  return (
    <ScrollScreen>
      <Notice
        icon={cause === 'elsewhere' ? AppWindow : LifeBuoy}
        title={t(`storage.${cause}.title`)}
        message={t(`storage.${cause}.message`)}
      >
        {cause !== 'elsewhere' && (
          <Button testID="try-again" label={t('common.tryAgain')} onPress={reload} />
        )}
        {(cause === 'damaged' || cause === 'newer') && (
          <Button
            testID="start-afresh"
            kind="danger"
            label={t('storage.startAfresh')}
            onPress={() => setConfirming(true)}
          />
        )}
      </Notice>
      {isConfirming && (
        <ConfirmByWord
          title={t('storage.startAfresh')}
          warning={t('storage.afreshWarning')}
          onConfirm={() => void setRecordsAside().finally(reload)}
          onCancel={() => setConfirming(false)}
        />
      )}
    </ScrollScreen>
  );
}
