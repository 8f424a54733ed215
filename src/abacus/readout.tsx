import type { ReactElement } from 'react';

import { Text } from '@/ui/theme/text';

import { useAbacusValue, type AbacusController } from './controller';

export interface ReadoutProps {
  controller: AbacusController;
  size: number;
}

/** The number on the beads, live. */
export function Readout({ controller, size }: ReadoutProps): ReactElement {
  return (
    <Text testID="readout" variant="figure" size={size} centered>
      {useAbacusValue(controller)}
    </Text>
  );
}
