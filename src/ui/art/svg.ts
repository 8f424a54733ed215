// The few SVG elements that the art is made of. iOS, Android and browsers each bring their own
// renderer, and these are the ones that all three draw alike: no text, arcs, masks or filters.

export type Box = readonly [left: number, top: number, width: number, height: number];

/** The art's paints. Animals and things keep them in both themes. */
export const PAINT = {
  ink: '#3B2A22',
  cream: '#FFFBF0',
  shade: '#F1E2C8',
  blush: '#F5B5A2',
  indigo: '#27457B',
  lacquer: '#D2452B',
  kaki: '#E8913A',
  gold: '#FBD06E',
  pine: '#286B66',
  wood: '#6E3E1B',
  bamboo: '#B08D57',
} as const;

export function svgOf(box: Box, ...parts: string[]): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${box.join(' ')}"><g stroke-linecap="round" stroke-linejoin="round">${parts.join('')}</g></svg>`;
}

export function shape(path: string, fill: string): string {
  return `<path d="${path}" fill="${fill}"/>`;
}

export function oval(x: number, y: number, rx: number, ry: number, fill: string): string {
  return `<ellipse cx="${x}" cy="${y}" rx="${rx}" ry="${ry}" fill="${fill}"/>`;
}

export function dot(x: number, y: number, radius: number, fill: string): string {
  return oval(x, y, radius, radius, fill);
}

export function slab([x, y, width, height]: Box, radius: number, fill: string): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;
}

export function outlined(part: string, width = 3, color: string = PAINT.ink): string {
  return `<g stroke="${color}" stroke-width="${width}">${part}</g>`;
}

export function line(path: string, width?: number, color?: string): string {
  return outlined(shape(path, 'none'), width, color);
}

/** A shape with the animals' ink outline. */
export function inked(path: string, fill: string): string {
  return outlined(shape(path, fill));
}

/** An inked shape whose markings stay inside it. `id` is its name within the drawing. */
export function marked(id: string, path: string, fill: string, ...markings: string[]): string {
  const ground = shape(path, fill);
  return `<defs><clipPath id="${id}">${ground}</clipPath></defs>${ground}<g clip-path="url(#${id})">${markings.join('')}</g>${line(path)}`;
}

/** A shape whose colours run evenly from its top to its foot. */
export function graded(id: string, path: string, colors: readonly string[]): string {
  const stops = each(
    colors,
    (color, index) => `<stop offset="${index / (colors.length - 1)}" stop-color="${color}"/>`,
  );
  return `<defs><linearGradient id="${id}" x1="0" y1="0" x2="0" y2="1">${stops}</linearGradient></defs>${shape(path, `url(#${id})`)}`;
}

/** Moves a part's origin to a point, then scales it and turns it clockwise by degrees. */
export function at(x: number, y: number, part: string, scale = 1, turn = 0): string {
  return `<g transform="translate(${x} ${y}) rotate(${turn}) scale(${scale})">${part}</g>`;
}

/** A part and its reflection across x = 0. */
export function mirrored(part: string): string {
  return `${part}<g transform="scale(-1 1)">${part}</g>`;
}

export function faint(opacity: number, part: string): string {
  return `<g opacity="${opacity}">${part}</g>`;
}

export function each<Item>(
  items: readonly Item[],
  draw: (item: Item, index: number) => string,
): string {
  return items.map(draw).join('');
}
