import { Fragment, useEffect, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Fade } from '@/core/exercise';
import type { WrongDigit } from '@/core/marking';
import type { BeadMove } from '@/core/moves';
import { useHaptics } from '@/platform/haptics';
import { useSound } from '@/platform/sound';
import { Drawing } from '@/ui/drawing';
import { Text } from '@/ui/text';
import { useLayout } from '@/ui/use-layout';
import { useSize } from '@/ui/use-size';

import { frameSvg } from './art';
import { BeadField } from './bead-field';
import type { AbacusController } from './controller';
import { Cue } from './cue';
import { fitGeometry, naturalAspectRatio, rodLeft } from './geometry';

const ESTIMATE = { width: 360, height: 280 };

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
export function Abacus({
  controller,
  locked = false,
  wrongDigits,
  markedRod,
  fade,
  cues,
}: AbacusProps): ReactElement {
  const { rodCount } = controller;
  const { isTablet, isShort } = useLayout();
  const [{ width, height }, measured] = useSize(ESTIMATE);
  const geometry = useMemo(
    () => fitGeometry({ width, height }, rodCount),
    [width, height, rodCount],
  );
  const frame = useMemo(() => frameSvg(geometry, markedRod), [geometry, markedRod]);
  useBeadFeedback(controller);

  const phoneDigitSize = isShort ? 20 : 28;
  const digitSize = isTablet ? 44 : phoneDigitSize;
  const digitRoom = Math.round(digitSize * 1.2);
  return (
    <View {...measured} style={[styles.room, wrongDigits && { marginTop: digitRoom }]}>
      <View style={styles.spacer}>
        <View style={{ width: '100%', aspectRatio: naturalAspectRatio(rodCount) }} />
      </View>
      <View style={styles.centre}>
        <View testID="abacus" style={{ width: geometry.width, height: geometry.height }}>
          <Drawing svg={frame} width={geometry.width} height={geometry.height} />
          <BeadField controller={controller} geometry={geometry} locked={locked} fade={fade} />
          {wrongDigits?.map(({ rod, correctDigit }) => {
            const column = { left: rodLeft(geometry, rod), width: geometry.pitch };
            return (
              <Fragment key={rod}>
                <View
                  testID={`wrong-rod-${rod}`}
                  style={[styles.tint, column, { top: geometry.frame, bottom: geometry.frame }]}
                />
                <Text
                  testID={`correct-digit-${rod}`}
                  variant="figure"
                  color="vermilion"
                  size={digitSize}
                  centered
                  style={[styles.digit, column, { top: -digitRoom }]}
                >
                  {correctDigit}
                </Text>
              </Fragment>
            );
          })}
          {cues?.map((move) => (
            <Cue key={`${move.rod} ${move.amount}`} move={move} geometry={geometry} />
          ))}
        </View>
      </View>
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
  tint: { position: 'absolute', backgroundColor: 'rgba(226, 52, 28, 0.46)', pointerEvents: 'none' },
  digit: { position: 'absolute' },
});
