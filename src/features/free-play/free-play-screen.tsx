import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Abacus, ClearButton, LiveBox, LiveText, useAbacus } from '@/abacus';
import { wholeFrame } from '@/core/soroban/soroban';
import { useTranslation } from '@/i18n';
import { IconButton } from '@/ui/controls/button';
import { Header } from '@/ui/layout/header';
import { Screen } from '@/ui/layout/screen';
import { useBySize, useGutter, useLayout } from '@/ui/layout/use-layout';
import { surface } from '@/ui/theme/surface';
import { Text } from '@/ui/theme/text';
import { usePalette } from '@/ui/theme/theme';
import { EVEN_SHARE } from '@/ui/theme/tokens';

const ROD_COUNT = 13;

export function FreePlayScreen(): ReactElement {
  const { t } = useTranslation();
  const { isLandscape } = useLayout();
  const abacus = useAbacus(wholeFrame(ROD_COUNT));
  const [showsValue, setShowsValue] = useState(true);
  const card = surface(usePalette(), 'card');
  const gap = useGutter();
  const size = useBySize({ short: 32, phone: 35, tablet: 64 });
  const figure = { variant: 'figure', size, centered: true } as const;
  const clear = <ClearButton controller={abacus} style={styles.clear} />;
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
      <View style={[styles.table, { gap }]}>
        <View style={[styles.row, { gap }]}>
          <LiveBox style={[card, EVEN_SHARE, { minHeight: size * (isLandscape ? 1.3 : 2.2) }]}>
            {showsValue ? (
              <LiveText
                testID="readout"
                store={abacus.store}
                select={({ value }) => value}
                {...figure}
              />
            ) : (
              <Text aria-hidden color="inkSoft" {...figure}>
                ?
              </Text>
            )}
          </LiveBox>
          {isLandscape && clear}
        </View>
        <Abacus controller={abacus} />
      </View>
      {!isLandscape && clear}
    </Screen>
  );
}

const styles = StyleSheet.create({
  table: { flex: 1, justifyContent: 'center' },
  row: { flexDirection: 'row' },
  clear: { minWidth: '22%' },
});
