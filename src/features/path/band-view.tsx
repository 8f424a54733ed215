import { useContext, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { keyOf } from '@/core/planners/course/stones';
import { useTranslation } from '@/i18n';
import { useLearner } from '@/records';
import { Companion } from '@/ui/art/companion';
import { Drawing } from '@/ui/art/drawing';
import { EmblemDisc } from '@/ui/art/emblem';
import { Hop } from '@/ui/art/hop';
import { PlayButton } from '@/ui/controls/play-button';
import { SchemeContext } from '@/ui/theme/theme';

import { LAND_WIDTH, openSide, type Band, type Spot } from './bands';
import { bandSvg } from './land';
import { Signpost } from './signpost';
import { GateStone, UnitStone, type SpotProps } from './stones';

interface BandViewProps extends Pick<SpotProps, 'scale' | 'onOpen'> {
  band: Band;
  nth: number;
  width: number;
  /** Gives the child's place a button. */
  onPlay: (() => void) | undefined;
}

export function bandHeight({ height }: Band, scale: number): number {
  return Math.round(height * scale);
}

export function BandView({ band, nth, width, onPlay, ...props }: BandViewProps): ReactElement {
  const scheme = useContext(SchemeContext);
  const { scale } = props;
  const height = bandHeight(band, scale);
  const margin = Math.max(0, (width / scale - LAND_WIDTH) / 2);
  const here = band.spots.find(({ stone }) => stone.isHere);
  return (
    <View style={{ height }}>
      <Drawing svg={bandSvg(band, nth, margin, scheme)} width={width} height={height} />
      <View
        style={{ position: 'absolute', left: margin * scale, width: LAND_WIDTH * scale, height }}
      >
        {band.stage && <Signpost stage={band.stage} x={openSide(band)} scale={scale} />}
        {band.kind === 'pond' && (
          <View style={[styles.placed, { left: (openSide(band) - 21) * scale }]}>
            <EmblemDisc name="head" size={42 * scale} />
          </View>
        )}
        {band.spots.map((spot) => {
          const { stone } = spot;
          return stone.kind === 'unit' ? (
            <UnitStone key={keyOf(stone)} {...spot} {...props} figure={stone.unit.figure} />
          ) : (
            <GateStone key={keyOf(stone)} {...spot} {...props} grade={stone.grade} />
          );
        })}
        {here && <Here {...here} scale={scale} onPlay={onPlay} />}
      </View>
    </View>
  );
}

/** The companion, on its stone or before its gate. */
function Here({
  stone,
  x,
  y,
  scale,
  onPlay,
}: Spot & Pick<BandViewProps, 'scale' | 'onPlay'>): ReactElement {
  const { t } = useTranslation();
  const { picture } = useLearner();
  const feet = y + (stone.kind === 'gate' ? 18 : -12);
  const aside = (x > LAND_WIDTH / 2 + 1 ? -1 : 1) * (stone.kind === 'gate' ? 112 : 82);
  return (
    <>
      <View style={[styles.placed, { left: (x - 42) * scale, top: (feet - 84) * scale }]}>
        <Hop times={2} height={10 * scale}>
          <Companion animal={picture} mood="pleased" size={84 * scale} />
        </Hop>
      </View>
      {onPlay && (
        <PlayButton
          testID="path-play"
          label={t('home.startToday')}
          size={66 * scale}
          onPress={onPlay}
          style={{
            position: 'absolute',
            left: (x + aside - 33) * scale,
            top: (feet - 106) * scale,
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ placed: { position: 'absolute', pointerEvents: 'none' } });
