import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { usePalette } from './theme';

export type MarkKind = 'right' | 'wrong' | 'current' | 'answered' | 'waiting';

/** A teacher's mark: a red ring for right and a quiet cross for wrong; otherwise a dot. */
export function Mark({ kind, size = 20 }: { kind: MarkKind; size?: number }): ReactElement {
  const palette = usePalette();
  const shapes: Record<MarkKind, ReactElement> = {
    right: (
      <Circle cx={10} cy={10} r={7.6} fill="none" stroke={palette.vermilion} strokeWidth={3.2} />
    ),
    wrong: (
      <Path
        d="M5.5 5.5l9 9m0-9l-9 9"
        stroke={palette.inkSoft}
        strokeWidth={2.4}
        strokeLinecap="round"
      />
    ),
    current: <Circle cx={10} cy={10} r={9.2} fill={palette.accent} />,
    answered: <Circle cx={10} cy={10} r={5} fill={palette.inkSoft} />,
    waiting: <Circle cx={10} cy={10} r={9.2} fill={palette.inkSoft} fillOpacity={0.16} />,
  };
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 20 20">
      {shapes[kind]}
    </Svg>
  );
}
