import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { isPass } from '@/core/planners/rules';
import { useTranslation } from '@/i18n';
import { clockTime } from '@/i18n/durations';
import { MarksRow } from '@/ui/figures/marks-row';
import { Stamp } from '@/ui/art/stamp';
import { Text } from '@/ui/theme/text';
import { space } from '@/ui/theme/tokens';
import { useBySize, useLayout } from '@/ui/layout/use-layout';

import { marksOf } from '../marks-of';
import { isComplete, isPassed, outcomeOf, type Round } from '../session/round';

export function ScoreBoard({ round }: { round: Round }): ReactElement {
  const { t } = useTranslation();
  const { isLandscape } = useLayout();
  const { correct, total } = outcomeOf(round);
  const scale = useBySize({ short: 0.7, phone: 1, tablet: 1.4 });
  return (
    <View style={[styles.board, isLandscape && styles.beside, { gap: space.xl * scale }]}>
      {isPassed(round) ? (
        <Stamp testID="pass-mark" label={t('practice.result.passed')} size={176 * scale} />
      ) : (
        <Verdict round={round} />
      )}
      <View style={[styles.centred, { gap: space.sm * scale }]}>
        <Text testID="score" variant="figure" size={76 * scale}>
          {correct}
          <Text variant="figure" color="inkSoft" size={34 * scale}>{` / ${total}`}</Text>
        </Text>
        <MarksRow marks={marksOf(round)} />
        <View style={[styles.centred, { marginTop: space.md * scale }]}>
          <Text variant="caption" color="inkSoft">
            {t('practice.result.time')}
          </Text>
          <Text testID="time-taken" variant="title">
            {clockTime(round.stopwatch.bankedMs)}
          </Text>
        </View>
      </View>
    </View>
  );
}

/** A few kind words in place of the stamp. */
function Verdict({ round }: { round: Round }): ReactElement {
  const { t } = useTranslation();
  const outcome = outcomeOf(round);
  const couldHavePassed = isPass(round.plan.exercise, { ...outcome, correct: outcome.total });
  const [title, detail] = isComplete(round)
    ? [
        t(`practice.result.${outcome.correct === outcome.total ? 'allRight' : 'finished'}`),
        couldHavePassed && t('practice.result.passAt', { score: round.rules.passScore }),
      ]
    : [t('practice.result.ended'), t('practice.result.endedDetail')];
  return (
    <View style={styles.verdict}>
      <Text variant="figure" color="accent" centered>
        {title}
      </Text>
      {detail && (
        <Text color="inkSoft" centered>
          {detail}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  board: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  beside: { flexDirection: 'row' },
  centred: { alignItems: 'center' },
  verdict: { flexShrink: 1 },
});
