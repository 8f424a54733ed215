import type { Pair, PictureOf } from '@/core/coach/lesson/pictures';
import { range } from '@/core/number/counts';
import { bead } from '@/ui/art/motifs';
import { each, faint, line, outlined, PAINT, shape, slab } from '@/ui/art/svg';
import type { Palette } from '@/ui/theme/tokens';

import { above, beside, label, layered, moved, plate, tile, type Piece, type Plate } from './plate';

const PITCH = 27;
const ROW = 21;
const EAVES = 14;
const ROOF = 42;
const FIGURE_ROW = 36;
const MOVES_ROW = 38;

/** Two friends live in one house, and its roof says what they make together. */
export function houses(
  { pairs, isAsked = false }: PictureOf<'pairs'>,
  palette: Palette,
  isTall: boolean,
): Plate {
  const homes = pairs.map((pair) => house(pair, isAsked, palette));
  return isTall ? above(homes, 12) : beside(homes, 4);
}

function house({ whole, part, moves }: Pair, isAsked: boolean, palette: Palette): Plate {
  const rows = whole / 5;
  const rooms = beside(
    [
      room(part, rows, 'accent', false, palette),
      room(whole - part, rows, 'pine', isAsked, palette),
    ],
    0,
  );
  const width = rooms.width + 2 * EAVES;
  const floor = ROOF + rooms.height + 2;
  const signs = (moves ?? []).map((amount, index) =>
    tile(
      `${amount < 0 ? '−' : '+'}${Math.abs(amount)}`,
      [width / 2 + (index - 0.5) * 74, floor + MOVES_ROW / 2 + 2, 68, MOVES_ROW - 6],
      Math.abs(amount) === whole ? 'amber' : 'pine',
      palette,
    ),
  );
  return plate(
    width,
    floor + (moves ? MOVES_ROW : 0),
    moved(EAVES, ROOF, rooms),
    roof(whole, width),
    ...signs,
  );
}

function roof(whole: number, width: number): Piece {
  const [left, right] = [width * 0.27, width * 0.73];
  const thatch = `M${left} 5H${right}Q${right + 14} 30 ${width - 1} 37Q${width} 43 ${width - 8} 43H8Q0 43 1 37Q${left - 14} 30 ${left} 5Z`;
  const straws = `M${left + 5} 13q-5 15-17 23M${left + 14} 15q-2 12-8 21M${right - 5} 13q5 15 17 23M${right - 14} 15q2 12 8 21`;
  return layered(
    shape(thatch, PAINT.kaki),
    faint(0.3, line(straws, 1.2, PAINT.wood)),
    slab([left - 4, 0, right - left + 8, 7], 3.5, PAINT.wood),
    label(whole, width / 2, 25, 30, 'onKaki'),
  );
}

/** The friend who is asked for has not come home, but the places can be counted. */
function room(
  count: number,
  rows: number,
  tint: 'accent' | 'pine',
  isAsked: boolean,
  palette: Palette,
): Plate {
  const width = Math.ceil(count / rows) * PITCH + 14;
  const height = rows * ROW + 6 + FIGURE_ROW;
  const beads = each(range(0, count - 1), (index) => {
    const x = 7 + (Math.floor(index / rows) + 0.5) * PITCH;
    const y = 6 + ((index % rows) + 0.5) * ROW;
    return isAsked
      ? line(`M${x - 11} ${y}l8-7h6l8 7-8 7h-6Z`, 1.2, palette[tint])
      : bead(x, y, 26, tint === 'pine' ? 'pine' : 'indigo');
  });
  return plate(
    width,
    height,
    outlined(slab([0, 0, width, height], 2, palette[`${tint}Wash`]), 3, PAINT.wood),
    beads,
    label(isAsked ? '?' : count, width / 2, height - FIGURE_ROW / 2 - 1, 28, tint),
  );
}
