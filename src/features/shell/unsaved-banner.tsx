import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTranslation } from '@/i18n';
import { useUnsavedCount } from '@/records';
import { Badge } from '@/ui/layout/badge';
import { space, TOUCH_SIZE } from '@/ui/theme/tokens';

/** Lies over the title, so that it moves nothing and hides no control. */
export function UnsavedBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  if (useUnsavedCount() === 0) return null;
  return (
    <Badge testID="unsaved" role="alert" style={[styles.banner, { top: top + space.xs }]}>
      {t('storage.unsaved')}
    </Badge>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    left: TOUCH_SIZE + space.sm,
    right: TOUCH_SIZE + space.lg,
    pointerEvents: 'none',
  },
});
