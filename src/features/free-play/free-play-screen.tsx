import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import RotateCwSquare from 'lucide-react-native/icons/rotate-cw-square';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Abacus, ClearButton, Readout, useAbacus } from '@/abacus';
import { useTranslation } from '@/i18n';
import { IconButton } from '@/ui/controls/button';
import { Header } from '@/ui/layout/header';
import { Screen } from '@/ui/layout/screen';
import { Text } from '@/ui/theme/text';
import { usePalette } from '@/ui/theme/theme';
import { space } from '@/ui/theme/tokens';
import { useLayout } from '@/ui/layout/use-layout';

const ROD_COUNT = 13;

export function FreePlayScreen(): ReactElement {
  const { t } = useTranslation();
  const { isTablet, isShort, isLandscape } = useLayout();
  const abacus = useAbacus(ROD_COUNT);
  const [showsValue, setShowsValue] = useState(true);
  const palette = usePalette();
  const phoneSize = isLandscape ? 27 : 32;
  const size = isTablet ? 64 : phoneSize;
  return (
    <Screen
      header={
        <Header title={t('home.freePlay')}>
          <IconButton
            testID="readout-toggle"
            role="switch"
            aria-checked={showsValue}
            icon={showsValue ? Eye : EyeOff}
            label={t('freePlay.readout')}
            onPress={() => setShowsValue(!showsValue)}
          />
        </Header>
      }
    >
      <View style={[styles.table, { gap: isShort && isLandscape ? space.xs : space.xl }]}>
        <View style={{ height: size * 1.2 }}>
          {showsValue && <Readout controller={abacus} size={size} />}
        </View>
        <Abacus controller={abacus} />
        <ClearButton controller={abacus} style={styles.clear} />
      </View>
      {!isTablet && !isLandscape && (
        <View style={styles.tip}>
          <RotateCwSquare aria-hidden color={palette.inkSoft} size={22} />
          <Text variant="caption" color="inkSoft" style={styles.tipWords}>
            {t('freePlay.turn')}
          </Text>
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  table: { flex: 1, justifyContent: 'center' },
  clear: { alignSelf: 'center', minWidth: 200 },
  tip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.sm,
  },
  tipWords: { flexShrink: 1 },
});
