import type { ReactElement } from 'react';

import { useTranslation } from '@/i18n';
import { Header } from '@/ui/header';
import { Screen } from '@/ui/screen';
import { Keypad } from '@/ui/keypad';

export default function Home(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<Header title={t('common.appName')} />}>
      <Keypad onDigit={() => {}} onErase={() => {}} />
    </Screen>
  );
}
