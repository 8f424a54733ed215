import LockKeyholeOpen from 'lucide-react-native/icons/lock-keyhole-open';
import type { ReactElement } from 'react';

import { ParentalGate } from '@/features/gate';
import { useTranslation } from '@/i18n';
import { useShopState } from '@/purchases';
import { Button } from '@/ui/controls/button';
import { goBack } from '@/ui/navigation/navigation';
import { Notice } from '@/ui/layout/notice';
import { ScrollScreen } from '@/ui/layout/screen';

import { Offer } from './offer';
import { proDetail } from './pro-detail';

export function ProScreen(): ReactElement {
  const { t } = useTranslation();
  const { pro, status } = useShopState();
  return (
    <ParentalGate holdOpen={status === 'busy' || status === 'slow'}>
      {pro.active ? (
        <ScrollScreen>
          <Notice icon={LockKeyholeOpen} title={t('pro.active')} message={proDetail(t, pro)}>
            <Button testID="pro-done" label={t('pro.done')} onPress={goBack} />
          </Notice>
        </ScrollScreen>
      ) : (
        <Offer />
      )}
    </ParentalGate>
  );
}
