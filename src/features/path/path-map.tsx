import { useContext, useLayoutEffect, useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sum } from '@/core/number/counts';
import { stonesOf, type Stone } from '@/core/planners/course/stones';
import { HEAD_UNITS } from '@/core/syllabus/course/path';
import { useIsPro } from '@/purchases';
import { useCoursePlace, useLearner } from '@/records';
import { Drawing } from '@/ui/art/drawing';
import { useBySize } from '@/ui/layout/use-layout';
import { useSize, type Size } from '@/ui/layout/use-size';
import { useStateFor } from '@/ui/state/use-state-for';
import { SchemeContext } from '@/ui/theme/theme';

import { bandHeight, BandView } from './band-view';
import { bandsOf, LAND_WIDTH, type Band } from './bands';
import { EARTH, horizonSvg } from './land';

interface PathMapProps {
  onOpen: (stone: Stone) => void;
  onPlay?: () => void;
}

const HEAD_STOPS = HEAD_UNITS.map((unit) => ({ kind: 'unit', unit }) as const);
const HORIZON = 132;
/** The road runs this far under the mist at the horizon's foot. */
const MIST = 12;
/** How far down the view the child stands. */
const HERE_SHARE = 0.52;
/** A map that is lower than this many horizons has no room for one. */
const LEAST_HORIZONS = 3.6;

/** The learner's path, opened at their place. It fills its parent. */
export function PathMap(props: PathMapProps): ReactElement {
  const isPro = useIsPro();
  const place = useCoursePlace(useLearner().id);
  const backgroundColor = EARTH[useContext(SchemeContext)].meadow;
  const [box, measured] = useSize();
  // The bands run from the top of the screen, where the path ends.
  const bands =
    place && bandsOf(stonesOf(place, isPro), stonesOf(place, isPro, HEAD_STOPS)).reverse();
  const here = bands?.findIndex(({ spots }) => spots.some(({ stone }) => stone.isHere)) ?? 0;
  return (
    <View testID="path-map" {...measured} style={[styles.map, { backgroundColor }]}>
      {box && bands && <Country {...props} box={box} bands={bands} here={here} />}
    </View>
  );
}

interface CountryProps extends PathMapProps {
  box: Size;
  bands: readonly Band[];
  here: number;
}

function Country({
  box: { width, height },
  bands,
  here,
  onOpen,
  onPlay,
}: CountryProps): ReactElement {
  const scheme = useContext(SchemeContext);
  const scroller = useRef<ScrollView>(null);
  const insets = useSafeAreaInsets();
  const scale = Math.min(width / LAND_WIDTH, useBySize({ short: 0.95, phone: 1.15, tablet: 1.5 }));
  const sky = height > LEAST_HORIZONS * HORIZON * scale ? HORIZON * scale + insets.top : 0;
  const skyline = Math.max(0, sky - MIST * scale);
  const view = height - skyline;
  const heights = bands.map((band) => bandHeight(band, scale));
  const topOf = (index: number): number => sum(heights.slice(0, index));
  const length = sum(heights);
  const spot = bands[here]?.spots.find(({ stone }) => stone.isHere);
  const feet = topOf(here) + scale * (spot?.y ?? 0);
  const start = Math.max(0, Math.min(length - view, feet - HERE_SHARE * view));

  useLayoutEffect(() => scroller.current?.scrollTo({ y: start, animated: false }), [start]);
  const stepOf = (y: number): number => Math.round((2 * y) / view);
  const [step, setStep] = useStateFor(`${start} ${view}`, () => stepOf(start));
  // What is in view, and most of a screen on either side of it.
  const isNear = (index: number): boolean =>
    stepOf(topOf(index + 1)) >= step - 1 && stepOf(topOf(index)) <= step + 3;

  return (
    <View style={StyleSheet.absoluteFill}>
      <ScrollView
        ref={scroller}
        testID="path-scroller"
        tabIndex={0}
        contentOffset={{ x: 0, y: start }}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent: { contentOffset } }) => {
          const next = stepOf(contentOffset.y);
          if (next !== step) setStep(() => next);
        }}
        showsVerticalScrollIndicator={false}
        style={{ marginTop: skyline }}
        contentContainerStyle={{ height: length }}
      >
        {bands.map(
          (band, index) =>
            isNear(index) && (
              <View key={band.key} style={{ position: 'absolute', top: topOf(index) }}>
                <BandView
                  band={band}
                  nth={index}
                  width={width}
                  scale={scale}
                  onOpen={onOpen}
                  onPlay={onPlay}
                />
              </View>
            ),
        )}
      </ScrollView>
      {sky > 0 && (
        <View style={styles.horizon}>
          <Drawing
            svg={horizonSvg(width / scale, sky / scale, scheme)}
            width={width}
            height={sky}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden' },
  horizon: { position: 'absolute', pointerEvents: 'none' },
});
