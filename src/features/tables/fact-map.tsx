import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import type { FactState, MappedFact } from '@/core/planners/course/facts';
import { TABLES } from '@/core/tasks/course/facts';
import { useTranslation } from '@/i18n';
import { useSize } from '@/ui/layout/use-size';
import { Text } from '@/ui/theme/text';
import { usePalette } from '@/ui/theme/theme';
import { EVEN_SHARE, space, washOf, type ColorName, type Palette } from '@/ui/theme/tokens';

const INKS = {
  quick: 'onPrimary',
  slow: 'accent',
  slipped: 'vermilion',
  unmet: 'inkSoft',
} as const;
const STATES = Object.keys(INKS) as FactState[];

/** Filled, outlined, dashed or bare, so that colour is not the only signal. */
function lookOf(state: FactState, palette: Palette): ViewStyle {
  const looks: Record<FactState, ViewStyle> = {
    quick: { backgroundColor: palette.primary },
    slow: { backgroundColor: palette.accentWash, borderColor: palette.accent },
    slipped: { borderStyle: 'dashed', borderColor: palette.vermilion },
    unmet: { backgroundColor: washOf(palette.inkSoft) },
  };
  return looks[state];
}

/** The 81 facts, a table to a row, which fill in as they become quick. It is as tall as it is wide. */
export function FactMap({ facts }: { facts: readonly MappedFact[] }): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const [box, measured] = useSize();
  const size = Math.floor((box?.width ?? 0) / 21);
  const countOf = (state: FactState): number => facts.filter((fact) => fact.state === state).length;

  const cell = (
    text: string | number,
    color: ColorName,
    look?: ViewStyle,
    testID?: string,
  ): ReactElement => (
    <View key={testID ?? text} testID={testID} style={[styles.cell, look]}>
      {box && (
        <Text variant="tag" color={color} size={size}>
          {text}
        </Text>
      )}
    </View>
  );
  return (
    <View testID="fact-map" {...measured} style={styles.map}>
      <View aria-hidden style={styles.row}>
        {['×', ...TABLES].map((head) => cell(head, 'amber'))}
      </View>
      {TABLES.map((table) => {
        const row = facts.filter(({ left }) => left === table);
        const said = row.map(
          ({ right, state }) => `${table} × ${right}: ${t(`tables.states.${state}`)}`,
        );
        return (
          <View key={table} accessible role="img" aria-label={said.join(', ')} style={styles.row}>
            {cell(table, 'amber')}
            {row.map(({ right, state }) =>
              cell(
                state === 'unmet' ? '' : table * right,
                INKS[state],
                lookOf(state, palette),
                `fact-${table}x${right}-${state}`,
              ),
            )}
          </View>
        );
      })}
      <View style={styles.legend}>
        {STATES.map((state) => (
          <View key={state} style={styles.key}>
            <View style={[styles.swatch, lookOf(state, palette)]} />
            <Text testID={`facts-${state}`} variant="caption" color="inkSoft">
              {`${t(`tables.states.${state}`)} ${countOf(state)}`}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { width: '100%', maxWidth: 520, alignSelf: 'center', gap: 2 },
  row: { flexDirection: 'row', gap: 2, aspectRatio: 10.6 },
  cell: {
    ...EVEN_SHARE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 6,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: space.md,
    marginTop: space.sm,
  },
  key: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  swatch: { width: 16, height: 16, borderRadius: 4, borderWidth: 2, borderColor: 'transparent' },
});
