import { useQuery } from '@tanstack/react-query';
import Check from 'lucide-react-native/icons/check';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslation } from '@/i18n';
import { useShop, useShopState, type Plan } from '@/purchases';
import { Button } from '@/ui/controls/button';
import { Card } from '@/ui/layout/card';
import { Header } from '@/ui/layout/header';
import { ScrollScreen } from '@/ui/layout/screen';
import { Text } from '@/ui/theme/text';
import { usePalette } from '@/ui/theme/theme';
import { space } from '@/ui/theme/tokens';

import { PlanCard } from './plan-card';

export function Offer(): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const shop = useShop();
  const { status } = useShopState();
  const {
    data: offerings,
    isPending,
    refetch,
  } = useQuery({ queryKey: ['offerings'], queryFn: shop.offerings, gcTime: 0 });
  const [plan, setPlan] = useState<Plan>('yearly');
  const chosen = offerings?.find((offering) => offering.plan === plan) ?? offerings?.[0];
  const isBusy = status === 'busy';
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
      <Card>
        <Text variant="title" color="accent">
          {t('pro.pitch')}
        </Text>
        {(['grades', 'flash', 'family'] as const).map((benefit) => (
          <View key={benefit} style={styles.row}>
            <Check aria-hidden color={palette.vermilion} size={22} />
            <Text style={styles.fill}>{t(`pro.benefits.${benefit}`)}</Text>
          </View>
        ))}
      </Card>
      <View role="radiogroup" aria-label={t('pro.plans')} style={styles.plans}>
        {offerings?.map((offering) => (
          <PlanCard
            key={offering.id}
            offering={offering}
            isChosen={offering === chosen}
            onPress={() => setPlan(offering.plan)}
          />
        ))}
      </View>
      {!isPending && !chosen && (
        <>
          <Text centered>{t('pro.noPlans')}</Text>
          <Button kind="secondary" label={t('common.tryAgain')} onPress={refetch} />
        </>
      )}
      <Text role="note">{t(`pro.terms.${shop.service.source}`)}</Text>
      {(['terms', 'privacy'] as const).map((part) => (
        <Text key={part} role="note" variant="caption" color="inkSoft">
          {`${t(`settings.about.${part}.title`)}: ${t(`settings.about.${part}.body`)}`}
        </Text>
      ))}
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
  fill: { flex: 1 },
  main: { flex: 1.6 },
});
