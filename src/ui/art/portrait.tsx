import type { ReactElement } from 'react';
import { View } from 'react-native';

import { usePalette } from '../theme/theme';
import { radius, type ColorName } from '../theme/tokens';
import type { Animal } from './animals';
import { Companion } from './companion';

/** The ground that sets off each animal. */
export const ANIMAL_WASHES: Readonly<Record<Animal, ColorName>> = {
  cat: 'accentWash',
  rabbit: 'pineWash',
  turtle: 'amberWash',
  bird: 'vermilionWash',
  fish: 'accentWash',
  squirrel: 'pineWash',
};

/** An animal's head on a disc, which stands for its learner. */
export function Portrait({ animal, size }: { animal: Animal; size: number }): ReactElement {
  const backgroundColor = usePalette()[ANIMAL_WASHES[animal]];
  return (
    <View
      style={{
        width: size,
        height: size,
        alignItems: 'center',
        borderRadius: radius.round,
        backgroundColor,
      }}
    >
      <Companion headOnly animal={animal} size={0.86 * size} />
    </View>
  );
}
