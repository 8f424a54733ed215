import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { BeadMove } from '@/core/soroban/moves';
import { Drawing } from '@/ui/art/drawing';
import { usePalette } from '@/ui/theme/theme';

import { arrowSvg, haloSvg } from '../art/cue';
import { beadName } from '../field/bead-field-props';
import { placeLeft, type Geometry } from '../geometry';
import type { Pose } from '../live/live';
import { LiveText } from '../live/live-text';
import { Sprite } from '../live/sprite';
import {
  directionOf,
  gapMiddle,
  pushedBead,
  pushedTop,
  type CueStore,
  type Stroke,
} from './stroke';

export interface CueProps {
  store: CueStore;
  geometry: Geometry;
}

/** A pose for the stroke's first or second move, while it has one. */
function forMove(nth: number, poseOf: (move: BeadMove) => Pose) {
  return ({ cues }: { cues: Stroke }): Pose | undefined => cues[nth] && poseOf(cues[nth]);
}

/** A wash behind the rod to work on. */
export function Highlight({ store, geometry }: CueProps): ReactElement {
  const { frame, pitch, height } = geometry;
  const backgroundColor = usePalette().accentWash;
  return (
    <Sprite
      store={store}
      select={forMove(0, ({ rod }) => ({ x: placeLeft(geometry, rod), y: frame }))}
    >
      <View style={{ width: pitch, height: height - 2 * frame, backgroundColor }} />
    </Sprite>
  );
}

function amountOf(move: BeadMove | undefined): string {
  return move ? `${move.amount > 0 ? '+' : '−'}${Math.abs(move.amount)}` : '';
}

/** A line around the bead to push, an arrow across the gap, and the amount beside it. */
export function Arrow({ store, geometry, nth }: CueProps & { nth: number }): ReactElement {
  const palette = usePalette();
  const { pitch, beadHeight, travel } = geometry;
  const bead = { width: pitch, height: beadHeight };
  const side = Math.max(14, Math.min(travel, pitch * 0.62));
  const size = Math.max(12, Math.round(side * 0.52));
  const label = { width: size * 1.8, height: Math.round(size * 1.2) };
  const arrowLeft = ({ rod }: BeadMove): number => placeLeft(geometry, rod) + (pitch - side) / 2;
  const arrow = (direction: 'up' | 'down'): ReactElement => (
    <Drawing svg={arrowSvg(direction, palette)} width={side} height={side} />
  );
  return (
    <>
      <Sprite
        store={store}
        select={forMove(nth, (move) => ({
          x: placeLeft(geometry, move.rod),
          y: pushedTop(geometry, move),
          testID: `cue-${move.rod}-${beadName(pushedBead(move))}`,
        }))}
      >
        <Drawing svg={haloSvg(bead, palette)} {...bead} />
      </Sprite>
      <Sprite
        store={store}
        select={forMove(nth, (move) => ({
          x: arrowLeft(move),
          y: gapMiddle(geometry, move) - side / 2,
          face: directionOf(move),
        }))}
        faces={{ up: arrow('up'), down: arrow('down') }}
      />
      <Sprite
        store={store}
        select={forMove(nth, (move) => ({
          // On the left, away from the hand, unless the frame ends there.
          x: arrowLeft(move) + (arrowLeft(move) < label.width ? side : -label.width),
          y: gapMiddle(geometry, move) - label.height / 2,
        }))}
      >
        <LiveText
          store={store}
          select={({ cues }) => amountOf(cues[nth])}
          variant="figure"
          color="amber"
          size={size}
          centered
          style={[
            label,
            { borderRadius: size / 2, backgroundColor: palette.card, overflow: 'hidden' },
          ]}
        />
      </Sprite>
    </>
  );
}
