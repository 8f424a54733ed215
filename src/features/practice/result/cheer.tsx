import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { isPassed } from '@/core/session/score';
import type { Session } from '@/core/session/session';
import { verdictOf, wentWell } from '@/core/session/verdict';
import { useTranslation } from '@/i18n';
import { useLearner } from '@/records';
import { Companion } from '@/ui/art/companion';
import { Hop } from '@/ui/art/hop';
import { Landscape } from '@/ui/art/landscape';
import { Stamp } from '@/ui/art/stamp';
import { Fitted } from '@/ui/layout/fitted';
import { useBySize, useGutter } from '@/ui/layout/use-layout';
import { Text } from '@/ui/theme/text';
import { usePalette } from '@/ui/theme/theme';
import { radius } from '@/ui/theme/tokens';

/** The verdict, and the companion, who hops for a pass and is never downcast. */
export function Cheer({ session }: { session: Session }): ReactElement {
  const { t } = useTranslation();
  const { picture } = useLearner();
  const { card } = usePalette();
  const margin = useGutter();
  const titleSize = useBySize({ short: 20, phone: 28, tablet: 42 });
  const hasPassed = isPassed(session);
  return (
    <View style={styles.scene}>
      <Landscape view="country" />
      <Text
        testID="verdict"
        role="heading"
        aria-level={2}
        variant="figure"
        color="accent"
        size={titleSize}
        centered
        style={[
          styles.verdict,
          {
            backgroundColor: card,
            marginTop: margin,
            paddingHorizontal: 0.7 * titleSize,
            paddingVertical: titleSize / 5,
          },
        ]}
      >
        {t(`practice.result.verdict.${verdictOf(session)}`)}
      </Text>
      <Fitted style={styles.ground}>
        {({ width, height }) => {
          const size = Math.min(0.56 * width, 0.92 * height);
          const companion = (
            <Companion
              animal={picture}
              mood={wentWell(session) ? 'pleased' : 'waiting'}
              size={size}
            />
          );
          return (
            <View style={[styles.row, { bottom: size / 16 }]}>
              {hasPassed ? (
                <>
                  <Hop times={3} height={size / 8}>
                    {companion}
                  </Hop>
                  <Stamp
                    testID="pass-mark"
                    label={t('practice.result.passed')}
                    size={Math.min(0.36 * width, size)}
                  />
                </>
              ) : (
                <View style={{ marginRight: 0.3 * width }}>{companion}</View>
              )}
            </View>
          );
        }}
      </Fitted>
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { flexGrow: 1, flexShrink: 1 },
  verdict: { alignSelf: 'center', borderRadius: radius.round, overflow: 'hidden' },
  ground: { flexGrow: 1, minHeight: 96 },
  row: {
    position: 'absolute',
    width: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly',
  },
});
