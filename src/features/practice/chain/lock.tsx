import { router } from 'expo-router';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useState, type ReactElement, type ReactNode } from 'react';

import { useTranslation } from '@/i18n';
import { useIsPro } from '@/purchases';
import { Button } from '@/ui/controls/button';
import { HomeButton } from '@/ui/navigation/home-button';
import { Notice } from '@/ui/layout/notice';
import { ScrollScreen } from '@/ui/layout/screen';

/** Every session starts through here. Once admitted, it may finish even if Pro lapses. */
export function Lock({
  needsPro,
  children,
}: {
  needsPro: boolean;
  children: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const isOpen = useIsPro() || !needsPro;
  const [isAdmitted, setAdmitted] = useState(isOpen);
  if (isOpen && !isAdmitted) setAdmitted(true);
  if (isAdmitted) return <>{children}</>;
  return (
    <ScrollScreen>
      <Notice
        icon={LockKeyhole}
        title={t('practice.locked.title')}
        message={t('practice.locked.message')}
      >
        <Button
          testID="unlock"
          label={t('practice.locked.unlock')}
          onPress={() => router.navigate('/pro')}
        />
        <HomeButton kind="secondary" />
      </Notice>
    </ScrollScreen>
  );
}
