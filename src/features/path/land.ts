import { range } from '@/core/number/counts';
import { crest } from '@/ui/art/motifs';
import {
  blossomTree,
  cedar,
  daisy,
  DAYLIGHT,
  grass,
  hill,
  mountain,
  pine,
  sun,
} from '@/ui/art/scenery';
import {
  at,
  dot,
  each,
  faint,
  graded,
  line,
  mirrored,
  oval,
  PAINT,
  shape,
  slab,
  svgOf,
} from '@/ui/art/svg';
import type { Scheme } from '@/ui/theme/tokens';

import { bendOf, LAND_WIDTH, openSide, type Band } from './bands';

export const EARTH = {
  light: {
    meadow: '#CBDAA6',
    glade: '#DCE4B6',
    road: '#F6E8C5',
    kerb: '#E2CE9C',
    water: '#8FAFD6',
    foam: '#E3ECF8',
  },
  dark: {
    meadow: '#2F5349',
    glade: '#386152',
    road: '#6A6657',
    kerb: '#4E4D45',
    water: '#35508C',
    foam: '#7F97CB',
  },
};

/** A shrine gate, 140 wide and 124 tall, standing on the origin. */
const TORII =
  mirrored(
    faint(0.16, oval(42, 0, 15, 4, PAINT.pine)) +
      shape('M33-104H44L48-10H36Z', PAINT.lacquer) +
      slab([34, -12, 16, 12], 1, PAINT.ink),
  ) +
  slab([-58, -76, 116, 10], 2, PAINT.lacquer) +
  shape('M-63-114Q0-104 63-114L60-102Q0-95-60-102Z', PAINT.lacquer) +
  shape('M-70-124Q0-112 70-124L66-111Q0-103-66-111Z', PAINT.ink);

const BRIDGE =
  shape('M-27-34Q-34 0-30 36H30Q34 0 27-34Z', '#D6A462') +
  each(range(-2, 3), (plank) => line(`M-30 ${plank * 10}q30-9 60 0`, 1.3, PAINT.bamboo)) +
  mirrored(
    line('M28-34Q36 0 32 26V36M28-32V-46', 4.5, PAINT.lacquer) +
      each([-48, -14, 20], (y, post) => dot(post ? 33 : 28, y, 3.4, PAINT.ink)),
  );

/** The ground of one band, with `margin` more of it on either side. */
export function bandSvg(band: Band, nth: number, margin: number, scheme: Scheme): string {
  const { kind, height, from, to } = band;
  const light = DAYLIGHT[scheme];
  const earth = EARTH[scheme];
  const width = LAND_WIDTH + 2 * margin;
  const [foot, ...bend] = bendOf(band).map((point) => point.join(' '));
  const road = `M${from} ${height + 40}L${foot}C${bend.join(' ')}V-40`;
  const tree = (pick: number): string => [pine, blossomTree, pine, cedar][pick % 4]?.(light) ?? '';
  const edge = (x: number, inset: number): number =>
    x < LAND_WIDTH / 2 ? inset : LAND_WIDTH - inset;

  const waves = Math.ceil(width / 180);
  const river =
    line(`M${-margin} ${height - 52}q45-9 90 0${'t90 0'.repeat(2 * waves)}`, 46, earth.water) +
    each(range(0, 3 * waves), (wave) =>
      at(
        24 - margin + 62 * wave,
        height - 44 - 8 * (wave % 2),
        line('M-9 0C-9-12 9-12 9 0M-4 0C-4-6 4-6 4 0', 1.2, earth.foam),
      ),
    );
  const pond =
    slab([openSide(band) - 104, height - 156, 208, 148], 58, earth.water) +
    crest(openSide(band), height - 82, 9, earth.water, earth.foam);
  // On a wide screen, woods fill the margins.
  const woods = each(range(1, Math.floor(margin / 78)), (row) =>
    each([-1, 1], (side) => {
      const pick = 5 * nth + 3 * row + side + 1;
      const x = LAND_WIDTH / 2 + side * (LAND_WIDTH / 2 + 78 * row - 46 + 7 * (pick % 3));
      return pick % 7 < 3 ? at(x, 50, grass(light)) : at(x, 78 + 5 * (pick % 5), tree(pick + row));
    }),
  );

  return svgOf(
    [-margin, 0, width, height],
    oval(LAND_WIDTH - from, height / 2, 130, 44, earth.glade),
    kind === 'pond' ? pond : '',
    line(road, 53, earth.kerb) + line(road, 50, earth.road),
    kind === 'river' ? river + at(from, height - 52, BRIDGE) : '',
    woods,
    kind === 'stones'
      ? at(edge(from, 34), 22, grass(light)) +
          at(edge(from, 70 + 20 * (nth % 3)), 12, daisy(light)) +
          at(edge(to, 26), height - 5, nth % 3 ? tree(nth) : grass(light), nth % 3 ? 0.66 : 1)
      : '',
    kind === 'gate'
      ? at(from, height - 26, TORII) + at(edge(LAND_WIDTH - from, 44), 88, tree(nth))
      : '',
  );
}

/** Far country that stays put, with mist at its foot for the road to come out of. */
export function horizonSvg(width: number, height: number, scheme: Scheme): string {
  const light = DAYLIGHT[scheme];
  return svgOf(
    [0, -height, width, height],
    graded('sky', `M0 ${-height}H${width}V-20H0Z`, light.sky),
    at(width / 2 + 92, -104, sun(light), 0.85),
    at(width / 2 - 22, -36, mountain(light), 0.86),
    at(0, -46, hill(light, 'farHill', width, 32)),
    at(22, -38, cedar(light), 0.8) + at(40, -36, cedar(light)) + at(width - 26, -40, cedar(light)),
    slab([-10, -22, width + 20, 12], 6, light.mist),
    each(
      range(0, Math.ceil(width / 150)),
      (nth) =>
        slab([150 * nth - 30, -14, 84 + 20 * (nth % 2), 14], 7, light.mist) +
        slab([150 * nth + 50, -29, 64, 12], 6, light.mist),
    ),
  );
}
