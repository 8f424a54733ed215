import { render, screen } from '@testing-library/react-native';

import { announced } from '@test/screen-reader';

import { LayoutContext, layoutOf } from '../layout/use-layout';
import { LiveView } from './announcement';
import { Text } from './text';

test.each([
  ['a fitted figure', { variant: 'figure', size: 40 }, 2, 40, 48],
  ['a fitted figure', { variant: 'figure', size: 40 }, 0.85, 40, 48],
  ['a fitted line with room to grow', { size: 20, maxFontSizeMultiplier: 1.4 }, 2, 28, 41],
  ['a heading', { variant: 'heading' }, 2, 28.5, 37],
  ['body text', {}, 1.5, 24, 35],
])('%s %j under system text ×%d is %d high on a line of %d', (_, props, fontScale, ...sizes) => {
  render(
    <LayoutContext value={layoutOf({ width: 390, height: 844, fontScale })}>
      <Text {...props}>42</Text>
    </LayoutContext>,
  );
  expect(screen.getByText('42')).toHaveStyle({ fontSize: sizes[0], lineHeight: sizes[1] });
  expect(screen.getByText('42')).toHaveProp('allowFontScaling', false);
});

test.each(['alert', 'status'])(
  'a text in the role %s is announced once for each wording',
  (role) => {
    const line = (count, color) => (
      <>
        <Text>Plain</Text>
        <Text role={role} color={color}>
          {count} left
        </Text>
      </>
    );
    render(line(2, 'ink'));
    screen.rerender(line(2, 'accent'));
    screen.rerender(line(0, 'accent'));
    expect(announced()).toEqual(['2 left', '0 left']);
  },
);

test('a label is announced in place of what is shown, and a view by all its lines', () => {
  render(
    <>
      <Text role="status" aria-label="Problem 2 of 10">
        2/10
      </Text>
      <LiveView role="status">
        <Text>Make five.</Text>
        {false}
        <Text>Take away 2.</Text>
      </LiveView>
    </>,
  );
  expect(announced()).toEqual(['Problem 2 of 10', 'Make five. Take away 2.']);
});
