import Compass from 'lucide-react-native/icons/compass';
import type { ReactElement } from 'react';

import { useTranslation } from '@/i18n';

import { HomeButton } from './home-button';
import { Notice } from '../layout/notice';
import { ScrollScreen } from '../layout/screen';

/** Where a link that makes no sense lands. */
export function LostScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollScreen>
      <Notice icon={Compass} title={t('common.lost.title')} message={t('common.lost.message')}>
        <HomeButton />
      </Notice>
    </ScrollScreen>
  );
}
