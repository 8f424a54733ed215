import type { ReactElement } from 'react';
import { View } from 'react-native';

import { usePalette } from '../theme/theme';
import { radius } from '../theme/tokens';
import type { Animal } from './animals';
import { Drawing } from './drawing';
import { EMBLEMS, emblemSvg, type EmblemName } from './emblems';

interface EmblemProps {
  name: EmblemName;
  /** Its height. */
  size: number;
  /** Who is thinking, in the emblem for Mental. */
  animal?: Animal;
}

/** The picture that stands for a tile, a subject or a part of Today, for those who cannot read. */
export function Emblem({ name, size, animal = 'cat' }: EmblemProps): ReactElement {
  const svg = emblemSvg(name, usePalette(), animal);
  return <Drawing svg={svg} width={(size * EMBLEMS[name].width) / 60} height={size} />;
}

/** A square emblem on a disc of its own wash. */
export function EmblemDisc(props: EmblemProps): ReactElement {
  const backgroundColor = usePalette()[EMBLEMS[props.name].wash];
  return (
    <View style={{ backgroundColor, borderRadius: radius.round }}>
      <Emblem {...props} />
    </View>
  );
}
