import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLUMN_WIDTH, EVEN_SHARE, space } from '../theme/tokens';
import { useGutter, useLayout } from './use-layout';

/** How the buttons under a bench share its width. */
export const ACTION = StyleSheet.create({ main: { flex: 2 }, minor: { flex: 1 } });

export interface WorkbenchProps {
  /** What to read: the problem, or its review. */
  panel: ReactNode;
  /** The least that the panel gets when it is above the instrument. */
  panelHeight?: number;
  /** What to touch: the abacus or the keypad. */
  instrument?: ReactNode;
  /** A keypad that shares the bench with an abacus. */
  keys?: ReactNode;
  actions: ReactNode;
  /** A keypad gains nothing from a tablet's width, so the panel takes half of it. */
  isEven?: boolean;
  /** An abacus of many rods takes some of the panel's width. */
  isWide?: boolean;
}

/**
 * Puts the panel above the instrument in portrait and at its left in landscape. Only styles
 * differ between the two, so a rotation unmounts nothing.
 */
export function Workbench({
  panel,
  panelHeight,
  instrument,
  keys,
  actions,
  isEven,
  isWide,
}: WorkbenchProps): ReactElement {
  const { isLandscape, isTablet } = useLayout();
  const gap = useGutter();
  const isBeside = isLandscape && instrument !== undefined;
  // With no height for three things, the keys run along the foot and the buttons stand at the right.
  const isSpread = useIsLow() && keys !== undefined;
  const [onTablet, onPhone] = isWide ? (['26%', '31%'] as const) : (['32%', '40%'] as const);
  const tabletShare = isEven ? '50%' : onTablet;
  const phoneShare = isSpread ? '28%' : onPhone;
  const beside = {
    panel: { width: isTablet ? tabletShare : phoneShare },
    tools: EVEN_SHARE,
  } as const;
  const stacked = instrument && !isEven ? OVER_BEADS : OVER_KEYS;
  const shares = isBeside ? beside : stacked;
  return (
    <View style={[styles.fill, { gap }, !instrument && styles.narrow]}>
      <View style={[styles.fill, { gap }, isBeside && styles.row]}>
        <View style={[{ gap }, shares.panel, !isBeside && { minHeight: panelHeight }]}>
          {panel}
        </View>
        <View style={[{ gap }, shares.tools, isSpread && styles.row]}>
          {instrument !== undefined && (
            <View
              style={[
                styles.instrument,
                { gap },
                isBeside && (isSpread ? EVEN_SHARE : styles.fill),
              ]}
            >
              {instrument}
              {!isSpread && keys}
            </View>
          )}
          <View style={[isSpread ? styles.side : styles.row, { gap: Math.min(gap, space.lg) }]}>
            {actions}
          </View>
        </View>
      </View>
      {isSpread && keys}
    </View>
  );
}

/** A phone on its side. */
export function useIsLow(): boolean {
  const { isLandscape, isTablet } = useLayout();
  return isLandscape && !isTablet;
}

/** The panel gets the height of its content, and the beads all the rest that they can use. */
const OVER_BEADS = StyleSheet.create({
  panel: { flexGrow: 1, flexShrink: 0 },
  tools: { flexShrink: 1 },
});
/** Keys keep their height, and the panel gets the rest. */
const OVER_KEYS = StyleSheet.create({
  panel: { flexGrow: 1, flexShrink: 1 },
  tools: { flexShrink: 0 },
});

const styles = StyleSheet.create({
  narrow: { width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' },
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  side: { width: 124, justifyContent: 'center' },
  instrument: { flexShrink: 1, justifyContent: 'center' },
});
