import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useBySize, useLayout } from '@/ui/layout/use-layout';
import { surface } from '@/ui/theme/surface';
import { usePalette } from '@/ui/theme/theme';
import { radius, space } from '@/ui/theme/tokens';

import { TodayParts, type PartStates } from './today-parts';
import { TodayScene, type TodaySceneProps } from './today-scene';
import { WeekStamps, type WeekDay } from './week-stamps';

export interface TodayCardProps extends Omit<TodaySceneProps, 'isDone'> {
  parts: PartStates;
  week: readonly WeekDay[];
}

/** The day's practice behind one button, with how far it has come and the week's stamps. */
export function TodayCard({ parts, week, ...scene }: TodayCardProps): ReactElement {
  const palette = usePalette();
  const { isTablet, isLandscape } = useLayout();
  const isBroad = isTablet && !isLandscape;
  const gap = useBySize({ short: space.xs, phone: space.sm, tablet: space.lg });
  return (
    <View style={[surface(palette, 'card'), styles.card, { borderRadius: radius.xl }]}>
      <TodayScene {...scene} isDone={Object.values(parts).every((state) => state === 'done')} />
      <View
        style={[
          { gap, paddingVertical: gap + 2, paddingHorizontal: gap + space.sm },
          isBroad && styles.row,
        ]}
      >
        <View style={isBroad && styles.parts}>
          <TodayParts parts={parts} />
        </View>
        {!isBroad && <View style={{ height: 1, backgroundColor: palette.hairline }} />}
        <View style={isBroad && styles.week}>
          <WeekStamps week={week} animal={scene.animal} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  parts: { width: 290, flexGrow: 1 },
  week: { width: 340, flexGrow: 1 },
});
