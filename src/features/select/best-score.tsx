import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { range } from '@/core/number/counts';
import { PASS_SCORE, PROBLEMS_PER_SESSION } from '@/core/syllabus/grades';
import { useTranslation } from '@/i18n';
import { Drawing } from '@/ui/art/drawing';
import { Stamp } from '@/ui/art/stamp';
import { at, each, line, svgOf } from '@/ui/art/svg';
import { useBySize } from '@/ui/layout/use-layout';
import { Text } from '@/ui/theme/text';
import { usePalette } from '@/ui/theme/theme';

export interface BestScoreProps {
  best: number | undefined;
  isPassed: boolean;
}

/** A ring with a stroke for each right answer, which a pass turns into the flower stamp. */
export function BestScore({ best, isPassed }: BestScoreProps): ReactElement {
  const { t } = useTranslation();
  const { vermilion, hairline } = usePalette();
  const size = useBySize({ short: 48, phone: 64, tablet: 96 });
  const color = isPassed ? 'vermilion' : 'inkSoft';
  const figure = (
    <Text variant="figure" color={color} size={Math.round(size / 3.6)}>
      {best ?? '−'}
      <Text
        variant="figure"
        color={color}
        size={Math.round(size / 5)}
      >{`/${PROBLEMS_PER_SESSION}`}</Text>
    </Text>
  );
  if (isPassed) {
    return (
      <Stamp label={t('practice.result.passed')} size={1.34 * size}>
        {best !== undefined && figure}
      </Stamp>
    );
  }
  const strokes = each(range(1, PROBLEMS_PER_SESSION), (count) =>
    at(
      0,
      0,
      line('M-8-45Q0-47 8-45', 7, count <= (best ?? 0) ? vermilion : hairline),
      1,
      (360 * (count - 0.5)) / PROBLEMS_PER_SESSION,
    ),
  );
  return (
    <View style={styles.centred}>
      <View style={styles.centred}>
        <Drawing svg={svgOf([-50, -50, 100, 100], strokes)} width={size} height={size} />
        <View style={styles.figure}>{figure}</View>
      </View>
      <Text variant="caption" color="inkSoft" size={Math.round(6 + size / 10)}>
        {t('home.select.passMark', { score: PASS_SCORE })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  centred: { alignItems: 'center', justifyContent: 'center', gap: 2 },
  figure: { position: 'absolute' },
});
