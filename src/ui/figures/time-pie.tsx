import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { usePalette } from '../theme/theme';

/** A circle from the top, against the clock. Stroked as wide as it is across, its dash is a slice. */
const RING = 'M10 5A5 5 0 0 0 10 15A5 5 0 0 0 10 5';
const RING_LENGTH = 10 * Math.PI;

/** The share of the time that is left, for a child who cannot yet read a clock. */
export function TimePie({ share, size }: { share: number; size: number }): ReactElement {
  const { accent, accentWash } = usePalette();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 20 20">
      <Circle cx={10} cy={10} r={10} fill={accentWash} />
      <Path
        d={RING}
        fill="none"
        stroke={accent}
        strokeWidth={10}
        strokeDasharray={[share * RING_LENGTH, RING_LENGTH]}
      />
    </Svg>
  );
}
