import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AbacusPicture } from '@/abacus/abacus-picture';
import { useTranslation } from '@/i18n';
import { useChosenGrade } from '@/purchases';
import { Tappable } from '@/ui/controls/tappable';
import { Text } from '@/ui/theme/text';
import { space } from '@/ui/theme/tokens';
import { useBySize, useGutter, useLayout } from '@/ui/layout/use-layout';

export function AbacusTile(): ReactElement {
  const { t } = useTranslation();
  const { isTablet } = useLayout();
  const width = useBySize({ short: 96, phone: 160, tablet: 240 });
  const padding = useGutter();
  const grade = t('common.grade', { grade: useChosenGrade() });
  const title = t('common.discipline.abacus');
  return (
    <Tappable
      testID="tile-abacus"
      tone="primary"
      label={`${grade} ${title}`}
      onPress={() => router.navigate('/select?discipline=abacus')}
      style={[
        styles.tile,
        {
          paddingVertical: padding,
          paddingHorizontal: padding + space.sm,
          gap: padding + space.sm,
        },
      ]}
    >
      <AbacusPicture value={2570} rodCount={4} width={width} />
      <View style={styles.words}>
        <Text color="onPrimary">{grade}</Text>
        <Text variant={isTablet ? 'figure' : 'title'} color="onPrimary">
          {title}
        </Text>
        <Text aria-hidden variant={isTablet ? 'title' : 'heading'} color="onPrimary">
          + − × ÷
        </Text>
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  words: { flexShrink: 1 },
});
