import { at, line, outlined, shape, svgOf } from '@/ui/art/svg';
import type { Size } from '@/ui/layout/use-size';
import type { Palette } from '@/ui/theme/tokens';

const ARROW = 'M-19-41H19V-6H43L0 42-43-6H-19Z';

export function arrowSvg(direction: 'up' | 'down', { accent, card }: Palette): string {
  const arrow = outlined(shape(ARROW, card), 14, card) + shape(ARROW, accent);
  return svgOf([-50, -50, 100, 100], at(0, 0, arrow, 1, direction === 'up' ? 180 : 0));
}

/** A line around one bead. */
export function haloSvg({ width, height }: Size, { accent }: Palette): string {
  const thickness = Math.max(2, width * 0.035);
  const edge = thickness / 2;
  const [left, right] = [width * 0.355, width * 0.645];
  const outline = `M${left} ${edge}H${right}L${width - edge} ${height / 2} ${right} ${height - edge}H${left}L${edge} ${height / 2}Z`;
  return svgOf([0, 0, width, height], line(outline, thickness, accent));
}
