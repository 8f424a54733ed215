import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import type { ReactElement } from 'react';

import { useTranslation } from '@/i18n';
import { HomeButton } from '@/ui/navigation/home-button';
import { Notice } from '@/ui/layout/notice';
import { ScrollScreen } from '@/ui/layout/screen';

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
