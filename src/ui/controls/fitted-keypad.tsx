import type { ReactElement } from 'react';

import { Keypad } from './keypad';
import { useBySize, useLayout } from '../layout/use-layout';
import type { NumberEntry } from './use-number-entry';

interface FittedKeypadProps {
  entry: NumberEntry;
  /** Folds to two rows on a small phone, to leave a list the height. */
  isUnderList?: boolean;
}

/** The keypad as the instrument of a `Workbench`. */
export function FittedKeypad({ entry, isUnderList = false }: FittedKeypadProps): ReactElement {
  const { isShort, isTablet, isLandscape } = useLayout();
  const flat = isShort && !isTablet && (isLandscape || isUnderList);
  const flatHeight = entry.pressPoint ? 152 : 108;
  const height = useBySize({ short: flat ? flatHeight : 216, phone: 280, tablet: 400 });
  return (
    <Keypad
      onDigit={entry.pressDigit}
      onErase={entry.erase}
      onPoint={entry.pressPoint}
      onMinus={entry.pressMinus}
      flat={flat}
      style={isLandscape ? { flex: 1, maxHeight: flat ? flatHeight * 1.4 : 640 } : { height }}
    />
  );
}
