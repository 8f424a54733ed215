import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useContext, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { keyOf, type Stone } from '@/core/planners/course/stones';
import { useTranslation, type TFunction } from '@/i18n';
import { unitName } from '@/i18n/source-names';
import { Drawing } from '@/ui/art/drawing';
import { UnitStamp } from '@/ui/art/seals';
import { outlined, oval, PAINT, svgOf } from '@/ui/art/svg';
import { Tappable } from '@/ui/controls/tappable';
import { fitFigures, widthInFigures } from '@/ui/figures/fit-figures';
import { Text } from '@/ui/theme/text';
import { SchemeContext, usePalette } from '@/ui/theme/theme';
import { palettes, radius, space } from '@/ui/theme/tokens';

import type { Spot } from './bands';

export interface SpotProps extends Spot {
  /** Dp to a unit of the drawing. */
  scale: number;
  onOpen: (stone: Stone) => void;
}

const STONE = { width: 84, height: 60 };

/** The face and the side of a stone that has not been reached. */
const UNTRODDEN = { light: ['#E3E0D5', '#AFA996'], dark: ['#39425A', '#1A2135'] } as const;

function labelOf(t: TFunction, stone: Stone): string {
  const name =
    stone.kind === 'unit' ? unitName(t, stone.unit) : t('common.grade', { grade: stone.grade });
  const state = stone.isLocked ? 'locked' : stone.state;
  return t(`path.stoneIs.${stone.isHere ? 'here' : state}`, { name });
}

/** A unit, by its figure. One that is passed is stamped, and once it is learnt it has a gold rim. */
export function UnitStone({
  stone,
  figure,
  x,
  y,
  scale,
  onOpen,
}: SpotProps & { figure: string }): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const untrodden = UNTRODDEN[useContext(SchemeContext)];
  const { state, isHere, isLocked } = stone;
  const isOpen = !isLocked && (isHere || state !== 'ahead');
  const trodden = isHere
    ? ([palette.primary, palette.primaryEdge] as const)
    : ([palette.card, PAINT.bamboo] as const);
  const [face, side] = isOpen ? trodden : untrodden;
  const svg = svgOf(
    [-42, -28, STONE.width, STONE.height],
    isHere ? oval(0, 2, 42, 30, palette.onPrimary) : '',
    oval(0, 4.5, 38, 24, side),
    oval(0, 0, 38, 24, face),
    state === 'learnt' ? outlined(oval(0, 0, 36.5, 22.5, 'none'), 3.5, PAINT.gold) : '',
  );
  const box = { width: STONE.width * scale, height: STONE.height * scale };
  const size = scale * fitFigures({ width: 66, height: 40 }, 1, widthInFigures([figure]), 24);
  return (
    <Tappable
      testID={keyOf(stone)}
      tone="sunken"
      label={`${figure}, ${labelOf(t, stone)}`}
      disabled={!isOpen}
      onPress={() => onOpen(stone)}
      style={[styles.spot, box, { left: (x - 42) * scale, top: (y - 28) * scale }]}
    >
      <View style={StyleSheet.absoluteFill}>
        <Drawing svg={svg} {...box} />
      </View>
      <Text
        variant="figure"
        size={size}
        color={isHere ? 'onPrimary' : isOpen ? 'ink' : 'inkSoft'}
        style={{ marginBottom: isHere ? 0 : 4 * scale }}
      >
        {figure}
      </Text>
      <Seal stone={stone} size={28 * scale} />
    </Tappable>
  );
}

/** A grade, on the plaque of the gate that the land has drawn. */
export function GateStone({
  stone,
  grade,
  x,
  y,
  scale,
  onOpen,
}: SpotProps & { grade: number }): ReactElement {
  const { t } = useTranslation();
  const box = { width: 140 * scale, height: 124 * scale };
  return (
    <Tappable
      testID={keyOf(stone)}
      tone="sunken"
      label={labelOf(t, stone)}
      disabled={stone.isLocked}
      onPress={() => onOpen(stone)}
      style={[styles.spot, box, { left: (x - 70) * scale, top: (y - 124) * scale }]}
    >
      <View style={[styles.plaque, { top: 24 * scale, minWidth: 56 * scale }]}>
        {stone.isLocked && <LockKeyhole aria-hidden color={PAINT.cream} size={14 * scale} />}
        <Text variant="label" color="onPrimary" size={16 * scale}>
          {t('common.grade', { grade })}
        </Text>
      </View>
      <Seal stone={stone} size={36 * scale} />
    </Tappable>
  );
}

function Seal({ stone: { state }, size }: { stone: Stone; size: number }): ReactElement | null {
  if (state !== 'passed' && state !== 'learnt') return null;
  return (
    <View testID="stone-stamp" style={[styles.seal, { top: -size / 4, right: -size / 10 }]}>
      <UnitStamp size={size} />
    </View>
  );
}

const styles = StyleSheet.create({
  // Sunken, so that it is not greyed when it cannot be opened. Its drawing shows that.
  spot: {
    backgroundColor: 'transparent',
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
  },
  seal: { position: 'absolute' },
  plaque: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderWidth: 2,
    borderRadius: radius.sm,
    borderColor: PAINT.gold,
    backgroundColor: palettes.light.primaryEdge,
  },
});
