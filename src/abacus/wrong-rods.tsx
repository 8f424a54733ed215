import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';

import type { WrongDigit } from '@/core/session/marking';
import { LINE_EM } from '@/ui/figures/fit-figures';
import { Text } from '@/ui/theme/text';

import { placeLeft, type Geometry } from './geometry';

const TINT = 'rgba(226, 70, 40, 0.32)';

interface WrongRodsProps {
  digits: readonly WrongDigit[];
  geometry: Geometry;
  /** The height that the right digits have above the frame. */
  room: number;
}

/** Tints each wrong rod, and writes the right digit above it. */
export function WrongRods({ digits, geometry, room }: WrongRodsProps): ReactElement[] {
  const { frame, pitch, height } = geometry;
  return digits.map(({ rod: place, correctDigit }) => {
    const column = {
      position: 'absolute',
      left: placeLeft(geometry, place),
      width: pitch,
    } as const;
    return (
      <Fragment key={place}>
        <View
          testID={`wrong-rod-${place}`}
          style={[column, { top: frame, bottom: frame, backgroundColor: TINT }]}
        />
        <Text
          testID={`correct-digit-${place}`}
          variant="figure"
          color="vermilion"
          size={Math.floor(Math.min(room / LINE_EM, pitch * 1.4))}
          centered
          style={[column, { bottom: height }]}
        >
          {correctDigit}
        </Text>
      </Fragment>
    );
  });
}
