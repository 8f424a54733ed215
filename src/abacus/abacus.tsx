import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { WrongDigit } from '@/core/session/marking';
import { Drawing } from '@/ui/art/drawing';
import { useBySize, useLayout } from '@/ui/layout/use-layout';
import { useSize, type Size } from '@/ui/layout/use-size';
import { usePalette } from '@/ui/theme/theme';

import { frameSvg } from './art/frame';
import type { AbacusController } from './controller';
import { Arrow, Highlight } from './cues/arrows';
import { Hand } from './cues/hand';
import type { CueStore, Stroke } from './cues/stroke';
import { useCueStore } from './cues/use-cue-store';
import { BeadField } from './field/bead-field';
import type { BeadFieldProps } from './field/bead-field-props';
import { fitGeometry, placeLeft, tallestAspectRatio, type Geometry } from './geometry';
import { RodDigits } from './rod-digits';
import { TurnTip } from './turn-tip';
import { useBeadFeedback } from './use-bead-feedback';
import { WrongRods } from './wrong-rods';

/** In dp. On narrower rods a child's finger often takes the neighbour. */
const NARROW_ROD = 36;

/** The room above the frame, and where the rods stand in it. */
export interface RodRuler extends Size {
  readonly pitch: number;
  readonly middleOf: (place: number) => number;
}

interface AbacusProps {
  controller: AbacusController;
  locked?: boolean;
  /** Tints these places and writes the right digit above each. Even an empty list keeps the room. */
  wrongDigits?: readonly WrongDigit[];
  /** The place that gets a diamond on the beam. */
  markedRod?: number;
  fade?: BeadFieldProps['fade'];
  /** The stroke that the hand and the arrows show. From a store, a change renders no screen. */
  cues?: Stroke | CueStore;
  /** Writes each rod's digit beneath it. Not for where reading the beads is the task. */
  showsDigits?: boolean;
  /** Draws above the rods, where the right digits of a mistake would stand. */
  overRods?: (ruler: RodRuler) => ReactNode;
}

/** Fills its parent's width and as much height as it can use, and gives height up when that is short. */
export function Abacus(props: AbacusProps): ReactElement {
  const { controller, wrongDigits, showsDigits, overRods } = props;
  const { rodCount, unitRod } = controller;
  const { isLandscape } = useLayout();
  const figureRoom = useFigureRoom();
  const margins = {
    marginTop: wrongDigits || overRods ? figureRoom.above : 0,
    marginBottom: showsDigits ? figureRoom.below : 0,
  };
  const [box, measured] = useSize(`${margins.marginTop} ${margins.marginBottom} ${rodCount}`);
  const geometry = useMemo(
    () => box && fitGeometry(box, { rodCount, unitRod }),
    [box, rodCount, unitRod],
  );
  useBeadFeedback(controller);
  const isNarrow = box !== undefined && box.width / rodCount < NARROW_ROD;
  return (
    <View style={styles.whole}>
      <View {...measured} style={[styles.room, margins]}>
        <View style={styles.spacer}>
          <View style={{ width: '100%', aspectRatio: tallestAspectRatio(rodCount) }} />
        </View>
        <View style={styles.centre}>
          {geometry && <Instrument {...props} geometry={geometry} />}
        </View>
      </View>
      {isNarrow && !isLandscape && !wrongDigits && <TurnTip />}
    </View>
  );
}

/** The heights of the figures above the frame and beneath it. */
function useFigureRoom(): { above: number; below: number } {
  return useBySize({
    short: { above: 24, below: 36 },
    phone: { above: 34, below: 52 },
    tablet: { above: 53, below: 72 },
  });
}

function Instrument({
  controller,
  locked = false,
  wrongDigits,
  markedRod,
  fade,
  cues,
  showsDigits,
  overRods,
  geometry,
}: AbacusProps & { geometry: Geometry }): ReactElement {
  const { card } = usePalette();
  const { above, below } = useFigureRoom();
  const store = useCueStore(cues);
  const { width, height, frame, pitch } = geometry;
  const middleOf = (place: number): number => placeLeft(geometry, place) + pitch / 2;
  return (
    <View testID="abacus" style={{ width, height }}>
      <View style={{ position: 'absolute', inset: frame / 2, backgroundColor: card }} />
      {wrongDigits && <WrongRods digits={wrongDigits} geometry={geometry} room={above} />}
      {overRods && (
        <View style={{ position: 'absolute', bottom: height }}>
          {overRods({ width, height: above, pitch, middleOf })}
        </View>
      )}
      {store && <Highlight store={store} geometry={geometry} />}
      <View>
        <Drawing svg={frameSvg(geometry, markedRod)} width={width} height={height} />
      </View>
      <BeadField controller={controller} geometry={geometry} locked={locked} fade={fade} />
      {showsDigits && <RodDigits controller={controller} geometry={geometry} room={below} />}
      {store && (
        <>
          <Hand store={store} geometry={geometry} controller={controller} />
          <Arrow store={store} geometry={geometry} nth={0} />
          <Arrow store={store} geometry={geometry} nth={1} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  whole: { alignSelf: 'stretch', flexShrink: 1 },
  room: { flexShrink: 1, minHeight: 96 },
  // Asks for the greatest height without insisting on it.
  spacer: { flexShrink: 1, overflow: 'hidden' },
  centre: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
});
