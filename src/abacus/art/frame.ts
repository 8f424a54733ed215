import type { Rods } from '@/core/soroban/rods';
import { dot, each, faint, graded, outlined, PAINT, shape, slab, svgOf } from '@/ui/art/svg';
import { palettes, type Scheme } from '@/ui/theme/tokens';

import { BEADS, beadTop, isCounted, rodLeft, rodsFromLeft, type Geometry } from '../geometry';
import { BEAD_SIZE, beadShapes } from './bead';

// The frame is the same wood in both themes. What shows through it is the theme's card.

const { card: IVORY, ink: BLACK, vermilion: RED, primary: INDIGO } = palettes.light;

/** Four rails. The hole runs the other way round, which leaves it unpainted. */
function rails({ width, height, frame }: Geometry): string {
  const outer = frame * 1.4;
  const inner = frame * 0.4;
  const [right, bottom] = [width - frame, height - frame];
  const outside = `M${outer} 0H${width - outer}Q${width} 0 ${width} ${outer}V${height - outer}Q${width} ${height} ${width - outer} ${height}H${outer}Q0 ${height} 0 ${height - outer}V${outer}Q0 0 ${outer} 0Z`;
  const hole = `M${frame} ${frame + inner}V${bottom - inner}q0 ${inner} ${inner} ${inner}H${right - inner}q${inner} 0 ${inner} ${-inner}V${frame + inner}q0 ${-inner} ${-inner} ${-inner}H${frame + inner}q${-inner} 0 ${-inner} ${inner}Z`;
  return graded('wood', outside + hole, ['#85502A', PAINT.wood, '#663917', '#5C3213', '#532C10']);
}

/** Streaks along all four sides, broken at uneven lengths like the figure in walnut. */
function grain({ width, height, frame }: Geometry): string {
  return each([0.28, 0.5, 0.72], (depth, index) => {
    const inset = frame * depth;
    const dashes = [7, 1, 3, 2, 11, 3].map((length) => length * frame * (0.5 + index * 0.21));
    const ring = slab([inset, inset, width - 2 * inset, height - 2 * inset], frame - inset, 'none');
    const streak = outlined(ring, frame * 0.05, index === 1 ? '#2A1405' : '#C08A50');
    return `<g stroke-opacity=".3" stroke-dasharray="${dashes.join(' ')}">${streak}</g>`;
  });
}

function bamboo(geometry: Geometry, rod: number): string {
  const { frame, height, pitch } = geometry;
  const thickness = Math.max(2.4, pitch * 0.075);
  const left = rodLeft(geometry, rod) + (pitch - thickness) / 2;
  const strip = (from: number, share: number, color: string): string =>
    slab([left + from * thickness, frame, share * thickness, height - 2 * frame], 0, color);
  return strip(0, 1, PAINT.bamboo) + strip(0.22, 0.34, '#D9BC84');
}

/** The unit rod has a red dot, every third rod from it a black one, and a marked rod a diamond. */
function beamMark(geometry: Geometry, rod: number, markedPlace?: number): string {
  const { pitch, beamTop, beamHeight, unitRod } = geometry;
  const [x, y] = [rodLeft(geometry, rod) + pitch / 2, beamTop + beamHeight / 2];
  const place = rod - unitRod;
  const rim = beamHeight * 0.09;
  if (place === markedPlace) {
    const [across, down] = [beamHeight * 0.85, beamHeight * 0.55];
    const diamond = `M${x - across} ${y}L${x} ${y - down} ${x + across} ${y} ${x} ${y + down}Z`;
    return outlined(shape(diamond, INDIGO), rim, IVORY);
  }
  if (place % 3 !== 0) return '';
  const [radius, color] = place === 0 ? [0.41, RED] : [0.25, BLACK];
  return outlined(dot(x, y, radius * beamHeight, color), rim, IVORY);
}

function frameShapes(geometry: Geometry, markedPlace?: number): string {
  const { width, frame, beamTop, beamHeight } = geometry;
  const rods = rodsFromLeft(geometry);
  const band = (inset: number, from: number, share: number, radius: number, fill: string): string =>
    slab([inset, beamTop + from * beamHeight, width - 2 * inset, share * beamHeight], radius, fill);
  return [
    each(rods, (rod) => bamboo(geometry, rod)),
    faint(0.1, band(frame, 1, 0.2, 0, BLACK)),
    rails(geometry),
    band(frame - 1, 0, 1, 0, '#6A3B19'),
    grain(geometry),
    band(frame * 1.15, 0.3, 0.4, beamHeight * 0.2, IVORY),
    each(rods, (rod) => beamMark(geometry, rod, markedPlace)),
  ].join('');
}

/** The frame, rods and beam, with nothing behind them. */
export function frameSvg(geometry: Geometry, markedPlace?: number): string {
  return svgOf([0, 0, geometry.width, geometry.height], frameShapes(geometry, markedPlace));
}

export function stillAbacusSvg(geometry: Geometry, rods: Rods, scheme: Scheme): string {
  const { width, height, frame, pitch, beadHeight } = geometry;
  const scale = `scale(${pitch / BEAD_SIZE.width} ${beadHeight / BEAD_SIZE.height})`;
  const beads = each(rods, (digit, rod) =>
    each(BEADS, (bead) => {
      const counts = isCounted(digit, bead);
      const top = beadTop(geometry, bead, Number(counts));
      const shapes = beadShapes(counts ? 'counted' : scheme, `bead${rod}_${bead}`);
      return `<g transform="translate(${rodLeft(geometry, rod)} ${top}) ${scale}">${shapes}</g>`;
    }),
  );
  const back = slab(
    [frame / 2, frame / 2, width - frame, height - frame],
    0,
    palettes[scheme].card,
  );
  return svgOf([0, 0, width, height], back, frameShapes(geometry), beads);
}
