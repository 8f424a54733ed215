import type { ReactElement } from 'react';
import { View } from 'react-native';

import { animalHead, animalSvg, type Animal, type Mood } from './animals';
import { Drawing } from './drawing';
import { svgOf } from './svg';

export interface CompanionProps {
  animal: Animal;
  mood?: Mood;
  /** The side of the square that it stands in. */
  size: number;
  headOnly?: boolean;
}

/** The learner's animal. It stays away while a problem is worked, and from examinations. */
export function Companion({
  animal,
  mood = 'waiting',
  size,
  headOnly = false,
}: CompanionProps): ReactElement {
  const svg = headOnly
    ? svgOf([0, 0, 100, 100], animalHead(animal, mood))
    : animalSvg(animal, mood);
  return (
    <View testID={`companion-${animal}-${mood}`} style={{ pointerEvents: 'none' }}>
      <Drawing svg={svg} width={size} height={size} />
    </View>
  );
}
