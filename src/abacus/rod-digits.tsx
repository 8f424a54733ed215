import type { ReactElement } from 'react';
import { View } from 'react-native';

import { usePalette } from '@/ui/theme/theme';
import type { ColorName } from '@/ui/theme/tokens';

import type { AbacusController } from './controller';
import { placeLeft, rodLeft, rodsFromLeft, type Geometry } from './geometry';
import { LiveText } from './live/live-text';
import { Sprite } from './live/sprite';

interface RodDigitsProps {
  controller: AbacusController;
  geometry: Geometry;
  /** The height that they have beneath the frame. */
  room: number;
}

/** Each rod's digit beneath it, with a red point after the units if there are tenths. */
export function RodDigits({ controller, geometry, room }: RodDigitsProps): ReactElement {
  const palette = usePalette();
  const { pitch, unitRod } = geometry;
  const width = Math.min(pitch * 0.76, room * 1.2);
  const height = Math.round(Math.min(room * 0.84, width * 1.4));
  const top = geometry.height + room * 0.16;
  const point = Math.max(4, height * 0.2);

  const chip = (rod: number, color: ColorName, ground: ColorName): ReactElement => (
    <LiveText
      testID={`digit-${rod - unitRod}`}
      store={controller.store}
      select={({ soroban }) => String(soroban.digits[rod])}
      variant="figure"
      color={color}
      size={Math.round(height * 0.72)}
      centered
      style={{
        width,
        lineHeight: height,
        borderRadius: height * 0.28,
        backgroundColor: palette[ground],
        overflow: 'hidden',
      }}
    />
  );
  return (
    <>
      {rodsFromLeft(geometry).map((rod) => (
        <Sprite
          key={rod}
          store={controller.store}
          select={({ soroban }) => ({
            x: rodLeft(geometry, rod) + (pitch - width) / 2,
            y: top,
            face: soroban.digits[rod] ? 'counted' : 'empty',
          })}
          faces={{
            counted: chip(rod, 'amber', 'amberWash'),
            empty: chip(rod, 'inkSoft', 'sunken'),
          }}
        />
      ))}
      {unitRod > 0 && (
        <View
          testID="decimal-point"
          style={{
            position: 'absolute',
            left: placeLeft(geometry, -1) - point / 2,
            top: top + height * 0.8 - point,
            width: point,
            height: point,
            borderRadius: point,
            backgroundColor: palette.vermilion,
          }}
        />
      )}
    </>
  );
}
