import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLUMN_WIDTH, EVEN_SHARE, space } from '../theme/tokens';
import { useGutter, useLayout } from './use-layout';

/** How the buttons under a bench share its width. */
export const ACTION = StyleSheet.create({ main: { flex: 2 }, minor: { flex: 1 } });

export interface WorkbenchProps {
  /** What to read: the problem, or its review. */
  panel: ReactNode;
  /** What to touch: the abacus or the keypad. */
  instrument?: ReactNode;
  actions: ReactNode;
  /** A keypad gains nothing from a tablet's width, so the panel takes half of it. */
  isEven?: boolean;
}

/**
 * Puts the panel above the instrument in portrait and at its left in landscape. Only styles
 * differ between the two, so a rotation unmounts nothing.
 */
export function Workbench({ panel, instrument, actions, isEven }: WorkbenchProps): ReactElement {
  const { isLandscape, isTablet } = useLayout();
  const gap = useGutter();
  const isBeside = isLandscape && instrument !== undefined;
  const tabletShare = isEven ? '50%' : '32%';
  return (
    <View style={[styles.bench, { gap }, isBeside && styles.row, !instrument && styles.narrow]}>
      <View
        style={[{ gap }, isBeside ? { width: isTablet ? tabletShare : '40%' } : styles.panelAbove]}
      >
        {panel}
      </View>
      <View style={[{ gap }, isBeside ? EVEN_SHARE : styles.toolsBelow]}>
        {instrument !== undefined && (
          <View style={[styles.instrument, { gap }, isBeside && styles.fill]}>{instrument}</View>
        )}
        <View style={[styles.row, { gap: Math.min(gap, space.lg) }]}>{actions}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bench: { flex: 1 },
  narrow: { width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' },
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  // The panel takes all that is left, and never less than its content: the instrument gives way.
  panelAbove: { flexGrow: 1, flexShrink: 0, minHeight: '28%' },
  toolsBelow: { flexShrink: 1 },
  instrument: { flexShrink: 1, justifyContent: 'center' },
});
