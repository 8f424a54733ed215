import RotateCwSquare from 'lucide-react-native/icons/rotate-cw-square';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslation } from '@/i18n';
import { Text } from '@/ui/theme/text';
import { usePalette } from '@/ui/theme/theme';
import { space } from '@/ui/theme/tokens';

export function TurnTip(): ReactElement {
  const { t } = useTranslation();
  return (
    <View testID="turn-tip" style={styles.tip}>
      <RotateCwSquare aria-hidden color={usePalette().inkSoft} size={18} />
      <Text variant="caption" color="inkSoft" maxFontSizeMultiplier={1.3} style={styles.words}>
        {t('abacus.turn')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingTop: space.xs,
  },
  words: { flexShrink: 1 },
});
