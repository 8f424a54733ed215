import { usePathname } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTranslation } from '@/i18n';
import { useReserve, useUnsavedCount } from '@/records';
import { Badge } from '@/ui/layout/badge';
import { space, TOUCH_SIZE } from '@/ui/theme/tokens';

const WARNING_MS = 8000;

/** Lies over the title, so that it moves nothing and hides no control. */
function Banner({ message }: { message: 'unsaved' | 'full' }): ReactElement {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  return (
    <Badge testID={message} role="alert" style={[styles.banner, { top: top + space.xs }]}>
      {t(`storage.${message}`)}
    </Badge>
  );
}

function PassingWarning(): ReactElement | null {
  const [isOver, setOver] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setOver(true), WARNING_MS);
    return () => clearTimeout(timer);
  }, []);
  return isOver ? null : <Banner message="full" />;
}

/** A device can stay full for days, so each screen says so and then gets its title back. */
function FullWarning(): ReactElement {
  return <PassingWarning key={usePathname()} />;
}

export function StorageBanner(): ReactElement | null {
  const { isSpent } = useReserve();
  if (useUnsavedCount() > 0) return <Banner message="unsaved" />;
  return isSpent ? <FullWarning /> : null;
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    left: TOUCH_SIZE + space.sm,
    right: TOUCH_SIZE + space.lg,
    pointerEvents: 'none',
  },
});
