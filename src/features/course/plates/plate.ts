import { at, line, outlined, slab } from '@/ui/art/svg';
import type { Size } from '@/ui/layout/use-size';
import type { ColorName, Palette } from '@/ui/theme/tokens';

/** Figures, centred on a point. A drawing cannot hold text, so they are laid over it. */
export interface Label {
  readonly text: string;
  readonly x: number;
  readonly y: number;
  readonly size: number;
  readonly color: ColorName;
}

/** Shapes and the figures on them. */
export interface Piece {
  readonly art: string;
  readonly labels: readonly Label[];
}

/** A picture in its own units, from the origin. */
export type Plate = Piece & Size;

export function label(
  text: string | number,
  x: number,
  y: number,
  size: number,
  color: ColorName = 'ink',
): Piece {
  return { art: '', labels: [{ text: String(text), x, y, size, color }] };
}

/** One over another, the first at the back. */
export function layered(...parts: (Piece | string)[]): Piece {
  const pieces = parts.map((part) => (typeof part === 'string' ? { art: part, labels: [] } : part));
  return {
    art: pieces.map(({ art }) => art).join(''),
    labels: pieces.flatMap(({ labels }) => labels),
  };
}

export function plate(width: number, height: number, ...parts: (Piece | string)[]): Plate {
  return { width, height, ...layered(...parts) };
}

export function moved(x: number, y: number, { art, labels }: Piece): Piece {
  return {
    art: at(x, y, art),
    labels: labels.map((one) => ({ ...one, x: one.x + x, y: one.y + y })),
  };
}

/** In a row, standing on one line. */
export function beside(plates: readonly Plate[], gap: number): Plate {
  const height = Math.max(...plates.map((one) => one.height));
  return plates.reduce(
    (row, next) =>
      plate(
        row.width + gap + next.width,
        height,
        row,
        moved(row.width + gap, height - next.height, next),
      ),
    plate(-gap, height),
  );
}

/** In a column, centred. */
export function above(plates: readonly Plate[], gap: number): Plate {
  const width = Math.max(...plates.map((one) => one.width));
  return plates.reduce(
    (column, next) =>
      plate(
        width,
        column.height + gap + next.height,
        column,
        moved((width - next.width) / 2, column.height + gap, next),
      ),
    plate(width, -gap),
  );
}

export type Tint = 'accent' | 'pine' | 'amber' | 'vermilion';

/** Figures in a box, centred on a point. */
export function tile(
  text: string | number,
  [x, y, width, height]: readonly [x: number, y: number, width: number, height: number],
  tint: Tint,
  palette: Palette,
): Piece {
  const box = [x - width / 2, y - height / 2, width, height] as const;
  return layered(
    outlined(slab(box, height / 4, palette[`${tint}Wash`]), 1.5, palette[tint]),
    label(text, x, y, height * 0.74, tint),
  );
}

/** An arrow that leaps from one point to another on the same level. */
export function hop(from: number, to: number, y: number, rise: number, color: string): string {
  const way = Math.sign(to - from);
  const [start, end] = [from + 3 * way, to - 3 * way];
  const arc = `M${start} ${y}C${start} ${y - 1.3 * rise} ${end} ${y - 1.3 * rise} ${end} ${y}`;
  return line(`${arc}m${-7 * way} -4l${7 * way} 4l${3 * way} -7`, 2.5, color);
}

/** Marks the rod to start on. It stands on the origin, 26 tall. */
export function flag({ vermilion }: Palette): string {
  return outlined(`<path d="M0 0V-25L-17-18.5 0-12" fill="${vermilion}"/>`, 2, vermilion);
}
