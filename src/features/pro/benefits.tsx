import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslation } from '@/i18n';
import { Card } from '@/ui/layout/card';
import { Text } from '@/ui/theme/text';
import { usePalette } from '@/ui/theme/theme';
import { space } from '@/ui/theme/tokens';

export function Benefits(): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <Card>
      <Text variant="title" color="accent">
        {t('pro.pitch')}
      </Text>
      {(['grades', 'flash', 'family'] as const).map((benefit) => (
        <View key={benefit} style={styles.row}>
          <Check aria-hidden color={palette.vermilion} size={22} />
          <Text style={styles.words}>{t(`pro.benefits.${benefit}`)}</Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.md },
  words: { flex: 1 },
});
