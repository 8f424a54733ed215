import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslation } from '@/i18n';
import { Button } from '@/ui/controls/button';
import { useLayout } from '@/ui/layout/use-layout';
import { space } from '@/ui/theme/tokens';

import { LiveAdvice } from './advice';
import type { Guidance } from './use-guide';

export function GuidePanel({ guide: { store, undo } }: { guide: Guidance }): ReactElement {
  const { t } = useTranslation();
  const { isTablet } = useLayout();
  return (
    <View style={[styles.panel, isTablet && styles.roomy]}>
      <View style={styles.words}>
        <LiveAdvice store={store} />
      </View>
      {undo && (
        <Button testID="undo-move" label={t('common.undo')} onPress={undo} style={styles.undo} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingHorizontal: space.xs },
  roomy: { paddingHorizontal: space.md, paddingBottom: space.sm },
  words: { flex: 1 },
  undo: { minWidth: 72 },
});
