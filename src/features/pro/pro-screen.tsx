import LockKeyholeOpen from 'lucide-react-native/icons/lock-keyhole-open';
import { useEffect, type ReactElement } from 'react';

import { ParentalGate } from '@/features/gate';
import { useTranslation } from '@/i18n';
import { useShop, useShopState } from '@/purchases';
import { Button } from '@/ui/controls/button';
import { goBack } from '@/ui/navigation/navigation';
import { Notice } from '@/ui/layout/notice';
import { ScrollScreen } from '@/ui/layout/screen';

import { Offer } from './offer';
import { proDetail } from './pro-detail';
import { StoreLinks } from './store-links';

export function ProScreen(): ReactElement {
  const { t } = useTranslation();
  const { pro, status } = useShopState();
  const { clearStatus } = useShop();
  // Whatever ended since the last visit is old news.
  useEffect(clearStatus, [clearStatus]);
  return (
    <ParentalGate holdOpen={status === 'busy' || status === 'slow'}>
      {pro.active ? (
        <ScrollScreen>
          <Notice icon={LockKeyholeOpen} title={t('pro.active')} message={proDetail(t, pro)}>
            <Button testID="pro-done" label={t('pro.done')} onPress={goBack} />
            <StoreLinks />
          </Notice>
        </ScrollScreen>
      ) : (
        <Offer />
      )}
    </ParentalGate>
  );
}
