import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Square from 'lucide-react-native/icons/square';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Decimal } from '@/core/number/decimal';
import { useTranslation } from '@/i18n';
import { onForegroundChange } from '@/platform/foreground';
import { Button } from '@/ui/controls/button';
import { Card } from '@/ui/layout/card';
import { SchemeContext } from '@/ui/theme/theme';
import { palettes, space } from '@/ui/theme/tokens';
import { useLayout } from '@/ui/layout/use-layout';
import { Working } from '@/ui/figures/working';

import { FlashStage } from './flash-stage';

interface FlashReviewProps {
  terms: readonly Decimal[];
  intervalMs: number;
}

/** The terms of a missed flash with their running totals, and a replay in their place. */
export function FlashReview({ terms, intervalMs }: FlashReviewProps): ReactElement {
  const { t } = useTranslation();
  const { isLandscape, isTablet } = useLayout();
  const isBeside = isLandscape && !isTablet;
  const [isReplaying, setReplaying] = useState(false);
  useEffect(() => onForegroundChange(() => setReplaying(false)), []);

  return (
    <View style={[styles.review, isBeside && styles.row]}>
      <Card style={[styles.card, isReplaying && styles.stage]}>
        {isReplaying ? (
          <SchemeContext value="dark">
            <FlashStage terms={terms} intervalMs={intervalMs} onDone={() => setReplaying(false)} />
          </SchemeContext>
        ) : (
          <Working task={{ op: 'list', operands: [...terms] }} />
        )}
      </Card>
      <Button
        testID="replay"
        kind="secondary"
        icon={isReplaying ? Square : RotateCcw}
        label={t(isReplaying ? 'flash.stop' : 'flash.replay')}
        onPress={() => setReplaying(!isReplaying)}
        style={isBeside && styles.beside}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  review: { flex: 1, gap: space.md },
  row: { flexDirection: 'row' },
  card: { flex: 1, padding: space.sm },
  stage: { backgroundColor: palettes.dark.paper },
  beside: { width: '22%', flexDirection: 'column' },
});
