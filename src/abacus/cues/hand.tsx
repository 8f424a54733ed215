import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Drawing } from '@/ui/art/drawing';

import { HAND_BOX, HAND_SHAPES, handSvg } from '../art/hand';
import type { AbacusController } from '../controller';
import { Sprite } from '../live/sprite';
import type { CueProps } from './arrows';
import { handPose, handUnit } from './stroke';
import { useHand } from './use-hand';

/** The beads show through it. */
const HAND_OPACITY = 0.58;

export function Hand({
  store,
  geometry,
  controller,
}: CueProps & { controller: AbacusController }): ReactElement {
  const hand = useHand(store, controller);
  const unit = handUnit(geometry);
  const [left, top, width, height] = HAND_BOX;
  // A face takes no room, so the sprite is the point that touches, and grows around that.
  const faces = HAND_SHAPES.map((shape) => [
    shape,
    <View
      key="hand"
      style={{ position: 'absolute', left: left * unit, top: top * unit, opacity: HAND_OPACITY }}
    >
      <Drawing svg={handSvg(shape)} width={width * unit} height={height * unit} />
    </View>,
  ]);
  return (
    <Sprite
      store={hand}
      select={({ stroke, isMade, glideMs }) => {
        const pose = handPose(geometry, stroke, isMade);
        return pose && { ...pose, glideMs, testID: `hand-${pose.face}` };
      }}
      faces={Object.fromEntries(faces)}
    />
  );
}
