import { useEffect, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Fade } from '@/core/planners/exercise';
import type { WrongDigit } from '@/core/session/marking';
import type { BeadMove } from '@/core/soroban/moves';
import { useHaptics } from '@/platform/haptics';
import { useSound } from '@/platform/sound';
import { Drawing } from '@/ui/art/drawing';
import { useSize, type Size } from '@/ui/layout/use-size';

import { frameSvg } from './art';
import { BeadField } from './bead-field';
import type { AbacusController } from './controller';
import { Cue } from './cue';
import { fitGeometry, naturalAspectRatio } from './geometry';
import { useDigitRoom, WrongRods } from './wrong-rods';

interface AbacusProps {
  controller: AbacusController;
  locked?: boolean;
  /** Tints these rods and writes the right digit above each. Even an empty list keeps the room. */
  wrongDigits?: readonly WrongDigit[];
  /** Gets a diamond on the beam. */
  markedRod?: number;
  fade?: Fade;
  /** Arrows on the beads to move next. */
  cues?: readonly BeadMove[];
}

/** Fills its parent's width, and gives up height when the parent is short of it. */
export function Abacus(props: AbacusProps): ReactElement {
  const { controller, wrongDigits } = props;
  const [box, measured] = useSize(wrongDigits !== undefined);
  const digitRoom = useDigitRoom();
  useBeadFeedback(controller);
  return (
    <View {...measured} style={[styles.room, wrongDigits && { marginTop: digitRoom }]}>
      <View style={styles.spacer}>
        <View style={{ width: '100%', aspectRatio: naturalAspectRatio(controller.rodCount) }} />
      </View>
      <View style={styles.centre}>{box && <Instrument {...props} box={box} />}</View>
    </View>
  );
}

function Instrument({
  controller,
  locked = false,
  wrongDigits,
  markedRod,
  fade,
  cues,
  box,
}: AbacusProps & { box: Size }): ReactElement {
  const { rodCount } = controller;
  const geometry = useMemo(() => fitGeometry(box, rodCount), [box, rodCount]);
  const { width, height } = geometry;
  return (
    <View testID="abacus" style={{ width, height }}>
      <Drawing svg={frameSvg(geometry, markedRod)} width={width} height={height} />
      <BeadField controller={controller} geometry={geometry} locked={locked} fade={fade} />
      {wrongDigits && <WrongRods digits={wrongDigits} geometry={geometry} />}
      {cues?.map((move, finger) => (
        <Cue key={finger} move={move} geometry={geometry} />
      ))}
    </View>
  );
}

function useBeadFeedback(controller: AbacusController): void {
  const vibrate = useHaptics();
  const click = useSound('click');
  useEffect(
    () =>
      controller.subscribe(({ cause, before, value }) => {
        if (cause === 'touch') vibrate();
        if (value !== before) click();
      }),
    [controller, vibrate, click],
  );
}

const styles = StyleSheet.create({
  room: { alignSelf: 'stretch', flexShrink: 1, minHeight: 96 },
  // Asks for the natural height without insisting on it.
  spacer: { flexShrink: 1, overflow: 'hidden' },
  centre: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
});
