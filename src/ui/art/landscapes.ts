import type { Size } from '../layout/use-size';
import type { Scheme } from '../theme/tokens';
import { sparkle } from './motifs';
import {
  blossomTree,
  cedar,
  daisy,
  DAYLIGHT,
  grass,
  hill,
  mist,
  mountain,
  pine,
  sun,
} from './scenery';
import { at, each, graded, line, svgOf } from './svg';

/** The width and height, in the drawing's units, that show at least the given ones in a box. */
function frame(box: Size, leastWidth: number, leastHeight: number): [number, number] {
  const scale = Math.min(box.width / leastWidth, box.height / leastHeight);
  return [Math.round(box.width / scale), Math.round(box.height / scale)];
}

/** Sky, mountain and meadow. A wider box shows more country, and a taller one more sky. */
function country(box: Size, scheme: Scheme): string {
  const light = DAYLIGHT[scheme];
  const [width, height] = frame(box, 360, 240);
  const across = (share: number): number => Math.round(width * share);
  const skyward = (share: number): number => -Math.round(130 + (height - 130) * share);
  const gull = line('M-9 0Q-4-4 0 2Q4-4 9 0', 1.4, '#5D7DB2');
  return svgOf(
    [0, -height, width, height],
    graded('sky', `M0 ${-height}H${width}V-80H0Z`, light.sky),
    scheme === 'light'
      ? at(across(0.6) + 56, skyward(0.66), gull + at(22, -11, gull, 0.8))
      : each([0.3, 0.8, 0.55, 0.85, 0.7, 0.9], (up, star) =>
          sparkle(across(0.3 + star * 0.09), skyward(up), star % 2 ? 0.25 : 0.4, light.sun),
        ),
    at(across(0.6) - 22, skyward(0.62), sun(light)),
    height > 300 ? at(across(0.14), skyward(0.45), mist(light)) : '',
    at(across(0.6) + 14, -92, mountain(light)),
    at(0, -112, hill(light, 'farHill', width, 112)),
    at(16, -108, cedar(light)) + at(width - 16, -112, cedar(light), 0.9),
    at(0, -72, hill(light, 'nearHill', width, 72)),
    width > 560 ? at(44, -44, pine(light)) + at(width - 44, -48, blossomTree(light)) : '',
    each([0.05, 0.53, 0.95], (share) => at(across(share), -20, grass(light))),
    each([0.04, 0.57], (share) => at(across(share), -40, daisy(light))),
  );
}

/** Low hills on the bare page, to stand under a screen's main button. */
function meadow(box: Size, scheme: Scheme): string {
  const light = DAYLIGHT[scheme];
  const [width, height] = frame(box, 1, 150);
  return svgOf(
    [0, -height, width, height],
    at(0, -118, hill(light, 'farHill', width, 118)),
    at(28, -108, cedar(light), 0.8) + at(48, -106, cedar(light), 1.15),
    at(0, -90, hill(light, 'nearHill', width, 90)),
  );
}

/** The mountain alone on the bare page, for the quiet of an examination. */
function peak(box: Size, scheme: Scheme): string {
  const light = DAYLIGHT[scheme];
  const [width, height] = frame(box, 300, 112);
  return svgOf(
    [-width / 2, -height, width, height],
    at(96, -88, sun(light), 0.8),
    mountain(light),
    at(-118, -1, cedar(light)) + at(-98, -1, cedar(light), 0.7),
  );
}

export const LANDSCAPES = { country, meadow, peak };
