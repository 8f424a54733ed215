import type { Rods } from '@/core/soroban/rods';

import { BEADS, beadTop, restingPosition, rodLeft, type Geometry } from './geometry';

// The instrument is the same wood in both themes, so its colours are not in the palette.

function gradient(
  id: string,
  direction: 'across' | 'down',
  stops: readonly (readonly [number, string, number?])[],
): string {
  const end = direction === 'across' ? 'x2="1" y2="0"' : 'x2="0" y2="1"';
  const marks = stops.map(
    ([at, color, opacity = 1]) =>
      `<stop offset="${at}" stop-color="${color}" stop-opacity="${opacity}"/>`,
  );
  return `<linearGradient id="${id}" x1="0" y1="0" ${end}>${marks.join('')}</linearGradient>`;
}

function svg(width: number, height: number, content: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}" preserveAspectRatio="none">${content}</svg>`;
}

const BEAD_GRADIENTS = [
  gradient('top', 'down', [
    [0, '#DE9F4E'],
    [0.7, '#F3C884'],
    [1, '#FCE3B2'],
  ]),
  gradient('under', 'down', [
    [0, '#D99C47'],
    [1, '#8F5317'],
  ]),
  gradient('round', 'across', [
    [0, '#4A2506', 0.62],
    [0.3, '#4A2506', 0],
    [0.6, '#4A2506', 0],
    [1, '#4A2506', 0.68],
  ]),
].join('');

const OUTLINE = 'M38 .5H62L97.5 47Q99.5 50 97.5 53L62 99.5H38L2.5 53Q.5 50 2.5 47Z';
/** Two turned cones, base to base, in a 100 by 100 box. */
const BEAD = `<path d="${OUTLINE}" fill="url(#under)"/>
<path d="M38 .5H62L97.5 47 98.5 50H1.5L2.5 47Z" fill="url(#top)"/>
<path d="M44 .5H51L50 50H29Z" fill="#FFF6DF" opacity=".3"/>
<path d="M29 50H50L51 99.5H44Z" fill="#FFE2A8" opacity=".16"/>
<path d="M56 .5H62L92 50H74Z M74 50H92L62 99.5H56Z" fill="#6B3A0C" opacity=".1"/>
<path d="M3 49.5H97" stroke="#FFF3D6" stroke-width="2.4"/>
<path d="${OUTLINE}" fill="url(#round)"/>`;

export const BEAD_SVG = svg(100, 100, `<defs>${BEAD_GRADIENTS}</defs>${BEAD}`);

const FRAME_GRADIENTS = [
  gradient('wood', 'down', [
    [0, '#7A4820'],
    [0.12, '#653816'],
    [1, '#48260D'],
  ]),
  gradient('bamboo', 'across', [
    [0, '#86683A'],
    [0.4, '#D6BA84'],
    [1, '#86683A'],
  ]),
].join('');

/** Streaks along all four sides, broken at uneven lengths like the figure in walnut. */
function grain({ width, height, frame }: Geometry): string {
  return [0.16, 0.31, 0.47, 0.62, 0.8]
    .map((depth, index) => {
      const inset = frame * depth;
      const dashes = [9, 1, 4, 2, 13, 3]
        .map((length) => length * frame * (0.6 + index * 0.23))
        .join(' ');
      return `<rect x="${inset}" y="${inset}" width="${width - 2 * inset}" height="${height - 2 * inset}" rx="${frame - inset}" fill="none" stroke="${index % 2 ? '#B27A40' : '#2A1405'}" stroke-opacity=".3" stroke-width="${frame * 0.06}" stroke-dasharray="${dashes}"/>`;
    })
    .join('');
}

function frameShapes(geometry: Geometry, markedRod?: number): string {
  const { width, height, frame, pitch, rodCount, beamTop, beamHeight } = geometry;
  const inside = `x="${frame}" width="${width - 2 * frame}"`;
  const rods = Array.from({ length: rodCount }, (_, rod) => ({
    rod,
    x: rodLeft(geometry, rod) + pitch / 2,
  }));
  const y = beamTop + beamHeight / 2;
  const dots = rods.map(({ rod, x }) => {
    const dot = `<circle cx="${x}" cy="${y}" r="${beamHeight * (rod === 0 ? 0.32 : 0.22)}" fill="${rod === 0 ? '#C0301E' : '#24160E'}"/>`;
    const diamond = `<path d="M${x - beamHeight} ${y}L${x} ${beamTop} ${x + beamHeight} ${y} ${x} ${beamTop + beamHeight}Z" fill="#2F5FC0"/>`;
    if (rod === markedRod) return diamond;
    return rod % 3 === 0 ? dot : '';
  });
  return [
    `<rect width="${width}" height="${height}" rx="${frame}" fill="url(#wood)"/>`,
    grain(geometry),
    `<rect ${inside} y="${frame}" height="${height - 2 * frame}" fill="#231710" stroke="#150B05"/>`,
    ...rods.map(
      ({ x }) =>
        `<rect x="${x - pitch * 0.05}" y="${frame}" width="${pitch * 0.1}" height="${height - 2 * frame}" fill="url(#bamboo)"/>`,
    ),
    `<rect ${inside} y="${beamTop}" height="${beamHeight}" fill="#4E2A10"/>`,
    `<rect ${inside} y="${beamTop + beamHeight * 0.12}" height="${beamHeight * 0.76}" fill="#F4EDDD"/>`,
    ...dots,
  ].join('');
}

/** The frame, rods and beam, with a dot on every third rod and a diamond on `markedRod`. */
export function frameSvg(geometry: Geometry, markedRod?: number): string {
  return svg(
    geometry.width,
    geometry.height,
    `<defs>${FRAME_GRADIENTS}</defs>${frameShapes(geometry, markedRod)}`,
  );
}

export function stillAbacusSvg(geometry: Geometry, rods: Rods): string {
  const scale = `scale(${geometry.pitch / 100} ${geometry.beadHeight / 100})`;
  const beads = rods.flatMap((digit, rod) =>
    BEADS.map((bead) => {
      const top = beadTop(geometry, bead, restingPosition(digit, bead));
      return `<g transform="translate(${rodLeft(geometry, rod)} ${top}) ${scale}">${BEAD}</g>`;
    }),
  );
  const defs = `<defs>${FRAME_GRADIENTS}${BEAD_GRADIENTS}</defs>`;
  return svg(geometry.width, geometry.height, defs + frameShapes(geometry) + beads.join(''));
}
