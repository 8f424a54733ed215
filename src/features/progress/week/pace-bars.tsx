import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SubjectForm } from '@/core/planners/readiness';
import { useTranslation } from '@/i18n';
import { secondsOf } from '@/i18n/durations';
import { paperSubjectName } from '@/i18n/source-names';
import { Text } from '@/ui/theme/text';
import { usePalette } from '@/ui/theme/theme';
import { radius, space } from '@/ui/theme/tokens';

/** Where along every bar its subject's examination pace lies. */
const PACE_PERCENT = 70;

/** Seconds a problem in each subject, against the pace that just finishes the paper. */
export function PaceBars({ subjects }: { subjects: readonly SubjectForm[] }): ReactElement | null {
  const { t } = useTranslation();
  const palette = usePalette();
  const inSeconds = (ms: number): string => t('progress.seconds', { seconds: secondsOf(ms) });
  const bars = subjects.flatMap(({ mode, pace, examPaceMs }) =>
    pace
      ? {
          mode,
          name: paperSubjectName(t, mode),
          own: inSeconds(pace.msEach),
          exam: inSeconds(examPaceMs),
          share: pace.msEach / examPaceMs,
        }
      : [],
  );
  if (bars.length === 0) return null;
  const paces = bars.map(({ exam }) => exam);
  return (
    <View style={styles.bars}>
      <Text variant="tag" style={styles.pace}>
        {t('progress.ready.pace', {
          pace: new Set(paces).size === 1 ? paces[0] : paces.join(' / '),
        })}
      </Text>
      {bars.map(({ mode, name, own, share }) => (
        <View key={mode} testID={`pace-of-${mode}`} accessible style={styles.row}>
          <Text variant="caption" maxFontSizeMultiplier={1.2} style={styles.name}>
            {name}
          </Text>
          <View style={[styles.track, { backgroundColor: palette.sunken }]}>
            <View
              style={[
                styles.track,
                {
                  width: `${Math.min(100, share * PACE_PERCENT)}%`,
                  backgroundColor: share > 1 ? palette.kaki : palette.pine,
                },
              ]}
            />
            <View style={[styles.limit, { backgroundColor: palette.ink }]} />
          </View>
          <Text variant="tag" color={share > 1 ? 'amber' : 'pine'} style={styles.figure}>
            {own}
          </Text>
        </View>
      ))}
      <Text variant="caption" color="inkSoft" centered>
        {t('progress.ready.legend')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { gap: 6 },
  pace: { textAlign: 'right', marginRight: '18%' },
  row: { flexDirection: 'row', gap: space.xs },
  name: { width: '24%' },
  track: { flex: 1, borderRadius: radius.sm },
  limit: { position: 'absolute', left: `${PACE_PERCENT}%`, top: -3, bottom: -3, width: 2 },
  figure: { width: '16%', textAlign: 'right', alignSelf: 'center' },
});
