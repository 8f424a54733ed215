import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { isComplete, isPassed, scoreOf } from '@/core/session/score';
import type { Session } from '@/core/session/session';
import { useTranslation } from '@/i18n';
import { clockTime } from '@/i18n/durations';
import { MarksRow } from '@/ui/figures/marks-row';
import { Stamp } from '@/ui/art/stamp';
import { Text } from '@/ui/theme/text';
import { space } from '@/ui/theme/tokens';
import { useBySize, useLayout } from '@/ui/layout/use-layout';

import { marksOf } from '../marks-of';

export function ScoreBoard({ session }: { session: Session }): ReactElement {
  const { t } = useTranslation();
  const { isLandscape } = useLayout();
  const { correct, total } = scoreOf(session);
  const scale = useBySize({ short: 0.7, phone: 1, tablet: 1.4 });
  return (
    <View style={[styles.board, isLandscape && styles.beside, { gap: space.xl * scale }]}>
      {isPassed(session) ? (
        <Stamp testID="pass-mark" label={t('practice.result.passed')} size={176 * scale} />
      ) : (
        <Verdict session={session} />
      )}
      <View style={[styles.centred, { gap: space.sm * scale }]}>
        <Text testID="score" variant="figure" size={76 * scale}>
          {correct}
          <Text variant="figure" color="inkSoft" size={34 * scale}>{` / ${total}`}</Text>
        </Text>
        <MarksRow marks={marksOf(session)} />
        <View style={[styles.centred, { marginTop: space.md * scale }]}>
          <Text variant="caption" color="inkSoft">
            {t('practice.result.time')}
          </Text>
          <Text testID="time-taken" variant="title">
            {clockTime(session.stopwatch.activeMs)}
          </Text>
        </View>
      </View>
    </View>
  );
}

/** A few kind words in place of the stamp. */
function Verdict({ session }: { session: Session }): ReactElement {
  const { t } = useTranslation();
  const { correct, total } = scoreOf(session);
  const { passScore } = session.plan.policy;
  const [title, detail] = isComplete(session)
    ? [
        t(`practice.result.${correct === total ? 'allRight' : 'finished'}`),
        passScore !== undefined && t('practice.result.passAt', { score: passScore }),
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
