import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { disciplineOf, type Grade, type Mode } from '@/core/syllabus/grades';
import { LADDER } from '@/core/syllabus/ladder';
import { useTranslation } from '@/i18n';
import { subjectName } from '@/i18n/source-names';
import { Emblem } from '@/ui/art/emblem';
import { EMBLEMS, MODE_EMBLEMS } from '@/ui/art/emblems';
import { PAINT } from '@/ui/art/svg';
import { ChoiceCard } from '@/ui/controls/choice-card';
import { useBySize, useLayout } from '@/ui/layout/use-layout';
import { Text } from '@/ui/theme/text';
import { usePalette } from '@/ui/theme/theme';
import { radius, space } from '@/ui/theme/tokens';

import { BestScore, type BestScoreProps } from './best-score';
import { Sample } from './sample';

interface ModeCardProps extends BestScoreProps {
  grade: Grade;
  mode: Mode;
  isChosen: boolean;
  onPress: () => void;
}

const SIZES = {
  short: { strip: 58, padding: 6, gap: 10, maxHeight: 132 },
  phone: { strip: 90, padding: 10, gap: space.md, maxHeight: 156 },
  tablet: { strip: 132, padding: space.lg, gap: space.xl, maxHeight: 300 },
};

/** Shows a mode by its bead and a sample problem, for a child who cannot read yet. */
export function ModeCard({
  grade,
  mode,
  isChosen,
  isPassed,
  best,
  onPress,
}: ModeCardProps): ReactElement {
  const { t } = useTranslation();
  const { strip, padding, gap, maxHeight } = useBySize(SIZES);
  const { isTablet } = useLayout();
  const emblem = MODE_EMBLEMS[mode];
  const backgroundColor = usePalette()[EMBLEMS[emblem].wash];
  const subject = subjectName(t, mode, grade);
  const unpassed = best === undefined ? subject : t('home.select.best', { subject, best });
  return (
    <ChoiceCard
      testID={`mode-${mode}`}
      label={isPassed ? t('home.select.passed', { subject }) : unpassed}
      isChosen={isChosen}
      onPress={onPress}
      style={[styles.card, { maxHeight, paddingRight: gap }]}
    >
      <View style={[styles.strip, { width: strip, backgroundColor }]}>
        {disciplineOf(mode) === 'abacus' && <View style={[styles.rod, { width: strip / 15 }]} />}
        <View>
          <Emblem name={emblem} size={(52 * strip) / EMBLEMS[emblem].width} />
        </View>
      </View>
      <View style={[styles.words, { paddingVertical: padding, paddingLeft: gap }]}>
        <Text variant={isTablet ? 'heading' : 'label'}>{subject}</Text>
        <Sample grade={grade} mode={mode} color={isChosen ? 'accent' : 'inkSoft'} />
        {mode === 'flash' && (
          <Text variant="caption" color="inkSoft" maxFontSizeMultiplier={1.2}>
            {t('home.select.flashPace', { seconds: LADDER.flash[grade].flashIntervalMs / 1000 })}
          </Text>
        )}
      </View>
      <View style={styles.score}>
        <BestScore best={best} isPassed={isPassed} />
      </View>
    </ChoiceCard>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexDirection: 'row' },
  strip: {
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: radius.lg,
    borderBottomLeftRadius: radius.lg,
  },
  rod: { position: 'absolute', height: '100%', backgroundColor: PAINT.bamboo },
  words: { flex: 1, paddingRight: space.xs },
  score: { justifyContent: 'center', paddingVertical: space.xs },
});
