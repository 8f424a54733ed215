import { useContext, useRef, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sum } from '@/core/number/counts';
import { stonesOf, type Stone } from '@/core/planners/course/stones';
import { HEAD_UNITS } from '@/core/syllabus/course/path';
import { useIsPro } from '@/purchases';
import { useCoursePlace, useLearner } from '@/records';
import { Drawing } from '@/ui/art/drawing';
import { useBySize } from '@/ui/layout/use-layout';
import { useSize, type Size } from '@/ui/layout/use-size';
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
/** A map that is lower than this many horizons has no room for one. */
const LEAST_HORIZONS = 3.6;

/** The learner's path, opened at their place. It fills its parent. */
export function PathMap(props: PathMapProps): ReactElement {
  const isPro = useIsPro();
  const place = useCoursePlace(useLearner().id);
  const backgroundColor = EARTH[useContext(SchemeContext)].meadow;
  const [box, measured] = useSize();
  // The list runs from the top of the screen, where the path ends.
  const bands =
    place && bandsOf(stonesOf(place, isPro), stonesOf(place, isPro, HEAD_STOPS)).reverse();
  const here = bands?.findIndex(({ spots }) => spots.some(({ stone }) => stone.isHere)) ?? 0;
  return (
    <View testID="path-map" {...measured} style={[styles.map, { backgroundColor }]}>
      {box && bands && (
        <Country key={`${here} ${box.width}`} {...props} box={box} bands={bands} here={here} />
      )}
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
  const list = useRef<FlatList<Band>>(null);
  const insets = useSafeAreaInsets();
  const scale = Math.min(width / LAND_WIDTH, useBySize({ short: 0.95, phone: 1.15, tablet: 1.5 }));
  const sky = height > LEAST_HORIZONS * HORIZON * scale ? HORIZON * scale + insets.top : 0;
  const heights = bands.map((band) => bandHeight(band, scale));
  const between = (first: number, end: number): number => sum(heights.slice(first, end));
  const top = heights.findIndex((_, index) => index === here || between(index, here + 1) < height);
  return (
    <View style={StyleSheet.absoluteFill}>
      <FlatList
        ref={list}
        tabIndex={0}
        data={bands}
        getItemLayout={(_, index) => ({
          index,
          offset: between(0, index),
          length: between(index, index + 1),
        })}
        initialScrollIndex={top}
        onContentSizeChange={() =>
          list.current?.scrollToIndex({ index: here, viewPosition: 0.6, animated: false })
        }
        initialNumToRender={Math.ceil(height / Math.min(...heights))}
        windowSize={3}
        removeClippedSubviews={false}
        showsVerticalScrollIndicator={false}
        renderItem={({ item, index }) => (
          <BandView
            band={item}
            nth={index}
            width={width}
            scale={scale}
            onOpen={onOpen}
            onPlay={onPlay}
          />
        )}
        style={{ marginTop: Math.max(0, sky - 12 * scale) }}
      />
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
