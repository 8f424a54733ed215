import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTranslation } from '@/i18n';
import { useUnsavedCount } from '@/records';
import { Text } from '@/ui/text';
import { usePalette } from '@/ui/theme';
import { radius, space, TOUCH_SIZE } from '@/ui/tokens';

/** Lies over the title, so that it moves nothing and hides no control. */
export function UnsavedBanner(): ReactElement | null {
  const { t } = useTranslation();
  const palette = usePalette();
  const { top } = useSafeAreaInsets();
  if (useUnsavedCount() === 0) return null;
  return (
    <Text
      testID="unsaved"
      role="alert"
      variant="caption"
      color="vermilion"
      centered
      style={[styles.banner, { top: top + space.xs, backgroundColor: palette.vermilionWash }]}
    >
      {t('storage.unsaved')}
    </Text>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    left: TOUCH_SIZE + space.sm,
    right: TOUCH_SIZE + space.lg,
    padding: space.xs,
    borderRadius: radius.sm,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});
