/** A place in the window, in dp. */
export interface Point {
  readonly x: number;
  readonly y: number;
}

export interface Disc extends Point {
  readonly radius: number;
}

export function isWithin(disc: Disc | undefined, { x, y }: Point): boolean {
  'worklet';
  return disc !== undefined && Math.hypot(x - disc.x, y - disc.y) <= disc.radius;
}
