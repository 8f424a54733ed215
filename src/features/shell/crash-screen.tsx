import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import type { ReactElement } from 'react';

import { useTranslation } from '@/i18n';
import { HomeButton } from '@/ui/home-button';
import { Notice } from '@/ui/notice';
import { ScrollScreen } from '@/ui/screen';

export function CrashScreen({ onHome }: { onHome: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollScreen>
      <Notice icon={LifeBuoy} title={t('storage.crash.title')} message={t('storage.crash.message')}>
        <HomeButton onPress={onHome} />
      </Notice>
    </ScrollScreen>
  );
}
