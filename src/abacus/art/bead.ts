import { at, each, faint, graded, line, shape, svgOf } from '../../ui/art/svg';

/** A counted bead is persimmon. A resting one recedes: pale on paper, dim in the dark theme. */
const WOODS = {
  counted: {
    top: ['#DB7420', '#F7AC48'],
    under: ['#C85F16', '#8A390C'],
    ridge: '#FFD690',
    rim: '#74300A',
    gloss: 0.32,
    shade: 0.16,
  },
  light: {
    top: ['#F1DBAC', '#FDF1D2'],
    under: ['#EBD09B', '#D5B377'],
    ridge: '#FFFCF2',
    rim: '#A08253',
    gloss: 0.75,
    shade: 0.07,
  },
  dark: {
    top: ['#62636F', '#83828A'],
    under: ['#666672', '#474957'],
    ridge: '#A9A7AB',
    rim: '#8D8E9B',
    gloss: 0.16,
    shade: 0.06,
  },
};

export type Wood = keyof typeof WOODS;

export const BEAD_SIZE = { width: 100, height: 75 } as const;

const OUTLINE =
  'M38 .9H62Q64.5 .9 66.5 3L96.5 34Q99.5 37.5 96.5 41L66.5 72Q64.5 74.1 62 74.1H38Q35.5 74.1 33.5 72L3.5 41Q.5 37.5 3.5 34L33.5 3Q35.5 .9 38 .9Z';
const UPPER_CONE = 'M38 .9H62Q64.5 .9 66.5 3L96.5 34 98 37.5H2L3.5 34 33.5 3Q35.5 .9 38 .9Z';

/** Two turned cones, base to base. `id` is its name within the drawing. */
export function beadShapes(wood: Wood, id: string = wood): string {
  const { top, under, ridge, rim, gloss, shade } = WOODS[wood];
  return [
    graded(`${id}Under`, OUTLINE, [ridge, ...under]),
    graded(`${id}Top`, UPPER_CONE, top),
    faint(gloss, shape('M41 1H49.5L45 37.5H27Z', '#FFF6DF')),
    faint(gloss * 0.4, shape('M41 74H49.5L45 37.5H27Z', '#FFE9BE')),
    faint(shade, shape('M57.5 1H64L98 37.5 64 74H57.5L78 37.5Z', '#6B3A0C')),
    line('M4 37.5H96', 1.7, ridge),
    line(OUTLINE, 1.7, rim),
  ].join('');
}

/** The woods in the order that they stand on the sheet. */
export const SHEET_WOODS: readonly Wood[] = ['counted', 'light', 'dark'];

/** Every bead is a window on this one picture, which slides along to change its wood. */
export const BEAD_SHEET_SVG = svgOf(
  [0, 0, SHEET_WOODS.length * BEAD_SIZE.width, BEAD_SIZE.height],
  each(SHEET_WOODS, (wood, index) => at(index * BEAD_SIZE.width, 0, beadShapes(wood))),
).replace('<svg ', '<svg preserveAspectRatio="none" ');
