import { useQuery } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslation } from '@/i18n';
import { PurchasesForbidden, useShop, useShopState, type Plan } from '@/purchases';
import { Parade } from '@/ui/art/parade';
import { Button } from '@/ui/controls/button';
import { useIsCovered } from '@/ui/layout/coverable';
import { Header } from '@/ui/layout/header';
import { ScrollScreen } from '@/ui/layout/screen';
import { useLayout } from '@/ui/layout/use-layout';
import { Text } from '@/ui/theme/text';
import { space } from '@/ui/theme/tokens';

import { Benefits } from './benefits';
import { PlanCard } from './plan-card';
import { StoreLinks } from './store-links';

export function Offer(): ReactElement {
  const { t } = useTranslation();
  const { isShort, isLandscape } = useLayout();
  const shop = useShop();
  const { status } = useShopState();
  const {
    data: offerings,
    error,
    isPending,
    refetch,
  } = useQuery({ queryKey: ['offerings'], queryFn: shop.offerings, gcTime: 0 });
  const [plan, setPlan] = useState<Plan>('yearly');
  const chosen = offerings?.find((offering) => offering.plan === plan) ?? offerings?.[0];
  const isBusy = status === 'busy';
  const isCovered = useIsCovered();
  useEffect(() => (isCovered ? undefined : shop.clearStatus), [shop, isCovered]);
  return (
    <ScrollScreen
      header={<Header title={t('pro.title')} />}
      footer={
        <>
          {status !== 'idle' && (
            <Text
              testID="purchase-status"
              role="status"
              variant="label"
              color={status === 'failed' ? 'vermilion' : 'accent'}
              centered
            >
              {t(`pro.status.${status}`)}
            </Text>
          )}
          <View style={styles.row}>
            <Button
              testID="restore"
              kind="secondary"
              label={t('pro.restore')}
              disabled={isBusy}
              onPress={shop.restore}
              style={styles.fill}
            />
            <Button
              testID="buy"
              label={t('pro.buy')}
              disabled={isBusy || !chosen}
              onPress={() => chosen && shop.buy(chosen.id)}
              style={styles.main}
            />
          </View>
        </>
      }
    >
      {/* Where only one of them fits, the prices come before the benefits. */}
      {!isShort && <Benefits />}
      <View
        role="radiogroup"
        aria-label={t('pro.plans')}
        style={[styles.plans, isLandscape && styles.beside]}
      >
        {offerings?.map((offering) => (
          <PlanCard
            key={offering.id}
            offering={offering}
            isChosen={offering === chosen}
            onPress={() => setPlan(offering.plan)}
            style={isLandscape && styles.fill}
          />
        ))}
      </View>
      {!isPending && !chosen && (
        <>
          <Text testID="no-plans" role="alert" centered>
            {t(error instanceof PurchasesForbidden ? 'pro.forbidden' : 'pro.noPlans')}
          </Text>
          <Button kind="secondary" label={t('common.tryAgain')} onPress={refetch} />
        </>
      )}
      {isShort && <Benefits />}
      <Text role="note">{t(`pro.terms.${shop.service.source}`)}</Text>
      <Parade height={120} />
      {(['terms', 'privacy'] as const).map((part) => (
        <Text key={part} role="note" variant="caption" color="inkSoft">
          {`${t(`settings.about.${part}.title`)}: ${t(`settings.about.${part}.body`)}`}
        </Text>
      ))}
      <StoreLinks />
      {Object.entries(shop.service.rehearsals ?? {}).map(([name, rehearse]) => (
        <Button
          key={name}
          testID={`rehearse-${name}`}
          kind="quiet"
          label={t('pro.rehearse', { name })}
          onPress={rehearse}
        />
      ))}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.md },
  plans: { gap: space.sm },
  beside: { flexDirection: 'row' },
  fill: { flex: 1 },
  main: { flex: 1.6 },
});
