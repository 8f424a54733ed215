import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTranslation } from '@/i18n';
import { Card } from '../layout/card';
import { LiveView } from '../theme/announcement';
import { usePalette } from '../theme/theme';
import { space } from '../theme/tokens';

// One stroke of the pen, which overshoots its start as a hand-drawn ring does.
const RING = 'M44 88C22 86 9 69 10 49 11 27 29 11 51 11c23 0 40 17 39 40-1 20-15 33-33 34';

/** The sheet that a problem is written on, and ringed on when it is right. */
export function ProblemCard({
  isRight,
  children,
}: {
  isRight: boolean;
  children: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <Card style={styles.card}>
      {children}
      {isRight && (
        <LiveView
          testID="right-mark"
          accessible
          role="alert"
          aria-label={t('common.right')}
          style={styles.ring}
        >
          <Svg aria-hidden width="100%" height="100%" viewBox="0 0 100 100" style={styles.drawing}>
            <Path
              d={RING}
              fill="none"
              stroke={palette.vermilion}
              strokeWidth={7}
              strokeLinecap="round"
            />
          </Svg>
        </LiveView>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexShrink: 1, padding: space.sm, gap: space.xs },
  ring: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    opacity: 0.9,
  },
  drawing: { maxWidth: 300, maxHeight: 300 },
});
