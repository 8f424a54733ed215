import { render, screen } from '@testing-library/react-native';

import { palettes } from '../theme/tokens';
import { ANIMALS, animalSvg } from './animals';
import { Companion } from './companion';
import { EMBLEMS, emblemSvg } from './emblems';
import { LANDSCAPES } from './landscapes';

const animals = ANIMALS.flatMap((animal) =>
  ['waiting', 'thinking', 'pleased'].map((mood) => animalSvg(animal, mood)),
);

test('each of the six animals has three moods of its own', () => {
  expect(new Set(animals).size).toBe(18);
});

test('the art keeps to the SVG that phones and browsers draw alike', () => {
  const others = ['light', 'dark'].flatMap((scheme) => [
    ...Object.keys(EMBLEMS).map((name) => emblemSvg(name, palettes[scheme], 'cat')),
    ...Object.values(LANDSCAPES).map((draw) => draw({ width: 900, height: 300 }, scheme)),
  ]);
  for (const svg of [...animals, ...others]) {
    expect(svg).not.toMatch(/[^ -~]|NaN|undefined/);
    expect(svg).not.toMatch(
      /<(?!\/|(svg|g|path|ellipse|rect|defs|clipPath|linearGradient|stop)\b)/,
    );
    expect(svg).not.toMatch(/ d="[^"]*a/i);
    const ids = [...svg.matchAll(/ id="(\w+)"/g)].map(([, id]) => id);
    const used = [...svg.matchAll(/url\(#(\w+)\)/g)].map(([, id]) => id);
    expect(used).toEqual([...new Set(ids)]);
  }
});

test('an animal mounts two native views', () => {
  render(<Companion animal="rabbit" size={200} />);
  expect(screen.UNSAFE_root.findAll(({ type }) => typeof type === 'string')).toHaveLength(2);
});
