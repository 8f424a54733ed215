import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AbacusPicture, pictureWidthIn } from '@/abacus/abacus-picture';
import { Narration, still } from '@/features/course';
import { useTranslation } from '@/i18n';
import { useLearner } from '@/records';
import { Companion } from '@/ui/art/companion';
import { EmblemDisc } from '@/ui/art/emblem';
import { UnitStamp } from '@/ui/art/seals';
import { Tappable } from '@/ui/controls/tappable';
import { Fitted } from '@/ui/layout/fitted';
import { Header } from '@/ui/layout/header';
import { Screen } from '@/ui/layout/screen';
import { useGutter, useLayout } from '@/ui/layout/use-layout';
import { Text } from '@/ui/theme/text';
import { usePalette } from '@/ui/theme/theme';
import { radius, space } from '@/ui/theme/tokens';

interface PlacementQuestionProps {
  onBeginner: () => void;
  onPlacement: () => void;
}

/** Two pictures: an animal who wonders at untouched beads, and one who has done a sum on them. */
export function PlacementQuestion({
  onBeginner,
  onPlacement,
}: PlacementQuestionProps): ReactElement {
  const { t } = useTranslation();
  const { isLandscape } = useLayout();
  const gap = useGutter();
  const words = { lead: t('course.areYouNew'), detail: '', spoken: t('course.whichPicture') };
  return (
    <Screen header={<Header title={t('home.today')} />}>
      <Narration words={still(words)} subject={words.lead} />
      <View style={[styles.fill, { gap, marginTop: gap }, isLandscape && styles.row]}>
        <Answer isNew onPress={onBeginner} />
        <Answer isNew={false} onPress={onPlacement} />
      </View>
    </Screen>
  );
}

const RODS = 3;
const SUM = '8+7=15';

function Answer({ isNew, onPress }: { isNew: boolean; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const { picture } = useLearner();
  const palette = usePalette();
  const label = t(isNew ? 'course.beginner' : 'course.notNew');
  return (
    <Tappable
      testID={isNew ? 'beginner' : 'placement'}
      label={isNew ? label : `${SUM} ${label}`}
      onPress={onPress}
      style={[styles.answer, { borderColor: isNew ? palette.pine : palette.hairline }]}
    >
      <Fitted style={styles.fill}>
        {({ width, height }) => {
          const size = Math.min(height, width / 2);
          const beads = pictureWidthIn({ width: size, height: 0.72 * size }, RODS);
          return (
            <View style={[styles.row, styles.scene]}>
              <Companion animal={picture} mood={isNew ? 'thinking' : 'pleased'} size={size} />
              <View style={styles.beads}>
                <Text variant="figure" color="accent" size={size * (isNew ? 0.23 : 0.13)}>
                  {isNew ? '?' : SUM}
                </Text>
                <AbacusPicture value={isNew ? '0' : '15'} rodCount={RODS} width={beads} />
              </View>
              {isNew ? (
                <EmblemDisc name="new" size={0.4 * size} />
              ) : (
                <UnitStamp size={0.36 * size} />
              )}
            </View>
          );
        }}
      </Fitted>
      <Text variant="heading" centered>
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  answer: { flex: 1, gap: space.xs, padding: space.sm, borderWidth: 3, borderRadius: radius.xl },
  scene: { alignItems: 'center', gap: space.xs },
  beads: { alignItems: 'center' },
});
