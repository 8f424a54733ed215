import type { PictureOf } from '@/core/coach/lesson/pictures';
import { range } from '@/core/number/counts';
import { shift } from '@/core/number/decimal';
import { digitAt, placesOf } from '@/core/number/digits';
import { at, dot, each, faint, line, outlined, oval, PAINT, slab } from '@/ui/art/svg';
import type { Palette } from '@/ui/theme/tokens';

import { beside, label, layered, moved, plate, type Plate } from './plate';

const FRUIT = 32;
/** The side of a hundred, and the length of a ten. */
const SIDE = 70;
const CELL = SIDE / 10;

const PERSIMMON =
  oval(0, 1, 13, 11.5, PAINT.kaki) +
  faint(0.45, oval(-6, -1, 2.5, 4, PAINT.cream)) +
  line('M-6-8L0-10 6-8M0-10V-13', 3.4, PAINT.pine);

/** A number as things to count: fruit below ten, and otherwise hundreds, tens and ones. */
export function counters({ value, sign, isAsked }: PictureOf<'count'>, palette: Palette): Plate {
  const places = placesOf(value).filter((place) => digitAt(value, place) > 0 || value === '0');
  const heaps = places.map((place) => {
    const digit = digitAt(value, place);
    const heap = Number(value) < 10 ? fruit(digit, palette) : blocks(digit, place, palette);
    const { height } = heap;
    const stroke = line(`M2 ${height - 4}L${heap.width - 2} 4`, 4, palette.vermilion);
    const things = layered(heap, sign === '−' ? stroke : '');
    if (isAsked || (!sign && Number(value) < 10)) return plate(heap.width, height, things);
    const width = Math.max(heap.width, 22 * (place + 1) + (sign ? 22 : 0));
    return plate(
      width,
      height + 34,
      moved((width - heap.width) / 2, 0, things),
      label(`${sign ?? ''}${shift(digit, place)}`, width / 2, height + 18, 28, 'amber'),
    );
  });
  return beside(heaps, 14);
}

/** Five lie together in a dish above the rest, as the five-bead stands above the one-beads. */
function fruit(count: number, palette: Palette): Plate {
  const width = FRUIT * (Math.min(count, 5) || 3) + 10;
  const dish = outlined(slab([1, 1, width - 2, 36], 18, palette.amberWash), 1.5, palette.amber);
  return plate(
    width,
    count > 5 ? 72 : 38,
    count >= 5 || count === 0 ? dish : '',
    each(range(0, count - 1), (index) =>
      at(5 + FRUIT * ((index % 5) + 0.5), index < 5 ? 20 : 57, PERSIMMON),
    ),
  );
}

function blocks(count: number, place: number, palette: Palette): Plate {
  const indexes = range(0, count - 1);
  const block = (across: number, down: number): string =>
    outlined(slab([0, 0, across * CELL, down * CELL], 1.5, PAINT.kaki), 1.2, palette.amber) +
    faint(
      0.5,
      line(
        each(range(1, across - 1), (column) => `M${column * CELL} 0v${down * CELL}`) +
          each(range(0, down - 1), (row) => `M0 ${row * CELL}h${across * CELL}`),
        0.7,
        PAINT.wood,
      ),
    );
  if (place === 0) {
    const ones = each(indexes, (index) =>
      at(1 + 14 * Math.floor(index / 5), SIDE - CELL - 13 * (index % 5), block(1, 1), 1.15),
    );
    return plate(count > 5 ? 24 : 10, SIDE + 2, ones);
  }
  // A gap after the fifth lets the eye take five at once.
  const leftOf = (index: number): number => 1 + 12 * index + (index < 5 ? 0 : 6);
  const across = place === 1 ? 1 : 10;
  const drop = place === 1 ? 0 : 4;
  return plate(
    leftOf(count - 1) + across * CELL + 1,
    SIDE + 2 + drop * (count - 1),
    each(indexes, (index) => at(leftOf(index), 1 + drop * index, block(across, 10))),
  );
}

/** A table fact as equal skewers, with the count running on beneath them. */
export function groups({ op, size, count, isAsked }: PictureOf<'groups'>, palette: Palette): Plate {
  const [pitch, ball] = [32, 17];
  const foot = size * ball + 16;
  const skewers = range(1, count).map((nth) => {
    const x = (nth - 0.5) * pitch;
    const isLast = nth === count;
    const figure = op === 'mul' ? nth * size : nth;
    return layered(
      line(`M${x} 2V${foot}`, 2.5, PAINT.bamboo),
      each(range(0, size - 1), (index) =>
        dot(x, foot - 18 - index * ball, ball / 2, index < 5 ? PAINT.kaki : palette.pine),
      ),
      label(isLast && isAsked ? '?' : figure, x, foot + 14, 19, isLast ? 'vermilion' : 'inkSoft'),
    );
  });
  return plate(count * pitch, foot + 26, ...skewers);
}
