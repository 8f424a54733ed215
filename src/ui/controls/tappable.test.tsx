import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { isShielded } from '@/platform/shield';
import { newSpot, press, putFinger } from '@test/fingers';

import { FittedKeypad } from './fitted-keypad';
import { NumberField } from './number-field';
import { DOUBLE_TAP_MS } from './tap-guard';
import { Tappable } from './tappable';
import { useNumberEntry } from './use-number-entry';

let pressed: string[];

function Controls({ names, ...props }) {
  return names.map((name) => (
    <Tappable key={name} testID={name} label={name} onPress={() => pressed.push(name)} {...props} />
  ));
}

function Entry({ decimals = false }) {
  const [text, setText] = useState('');
  const entry = useNumberEntry(text, setText, { decimals });
  return (
    <>
      <NumberField
        testID="field"
        label=""
        entry={entry}
        onSubmit={() => pressed.push(entry.read())}
      />
      <FittedKeypad entry={entry} />
    </>
  );
}

const pass = (ms: number) => act(() => jest.advanceTimersByTime(ms));
const rest = () => pass(DOUBLE_TAP_MS + 50);
const field = () => screen.getByTestId('field');

jest.useFakeTimers();
beforeEach(() => {
  pressed = [];
  rest();
});

describe('several fingers', () => {
  test('keys that overlap all count, in the order they went down', () => {
    render(<Entry />);
    const fingers = ['key-4', 'key-6', 'key-4'].map((key) => putFinger(key));
    fingers.reverse().forEach((finger) => finger.lift());
    expect(field()).toHaveDisplayValue('464');
  });

  test('a button works beside a resting finger, which presses nothing when it lifts', () => {
    render(<Controls names={['clear', 'check']} />);
    const palm = putFinger('clear');
    press('check');
    rest();
    palm.lift();
    expect(pressed).toEqual(['check']);
  });

  test('two fingers on one button press it once', () => {
    render(<Controls names={['check']} />);
    [putFinger('check'), putFinger('check')].forEach((finger) => finger.lift());
    expect(pressed).toEqual(['check']);
  });

  test.each([
    ['wobbles', (finger) => finger.slide(20), 1],
    ['slides away', (finger) => finger.slide(80), 0],
    ['is taken for a scroll', (finger) => finger.cancel(), 0],
  ])('a finger that %s', (_, move, presses) => {
    render(<Controls names={['check']} />);
    const finger = putFinger('check');
    move(finger);
    finger.lift();
    expect(pressed).toHaveLength(presses);
  });
});

describe('a second tap', () => {
  test.each([
    { afterMs: 200, away: 10, counts: false },
    { afterMs: 0, away: 30, counts: true },
    { afterMs: 400, away: 0, counts: true },
  ])('$afterMs ms later and $away dp away counts: $counts', ({ afterMs, away, counts }) => {
    render(<Controls names={['continue']} />);
    const { x, y } = newSpot();
    press('continue', { x, y });
    screen.rerender(<Controls names={['buy']} />);
    pass(afterMs);
    expect(isShielded({ absoluteX: x + away, absoluteY: y })).toBe(!counts);
    press('buy', { x: x + away, y });
    expect(pressed.includes('buy')).toBe(counts);
  });

  test('counts if a key was pressed in between', () => {
    render(
      <>
        <Entry />
        <Controls names={['check']} />
      </>,
    );
    const spot = newSpot();
    press('check', spot);
    press('key-7');
    press('check', spot);
    expect(pressed).toEqual(['check', 'check']);
  });

  test.each([
    ['button', 1],
    ['stepper', 2],
    ['key', 2],
  ])('on the same %s makes %i in all', (worksAs, presses) => {
    render(<Controls names={['same']} worksAs={worksAs} />);
    const spot = newSpot();
    press('same', spot);
    press('same', spot);
    expect(pressed).toHaveLength(presses);
  });
});

describe('a screen that changes by itself', () => {
  test('lets a tap that was on its way fall on nothing', () => {
    render(<Controls names={['check']} />);
    screen.rerender(<Controls names={['home']} />);
    pass(200);
    press('home');
    expect(pressed).toEqual([]);
    rest();
    press('home');
    expect(pressed).toEqual(['home']);
  });

  test('lets go of a finger whose button has become another', () => {
    const button = (name) => <Tappable testID={name} label="" onPress={() => pressed.push(name)} />;
    render(button('check'));
    const finger = putFinger('check');
    screen.rerender(button('home'));
    rest();
    finger.lift();
    expect(pressed).toEqual([]);
  });

  test('does not hold up a button that is only drawn afresh', () => {
    render(<Controls names={['check']} />);
    screen.rerender(<Controls names={[]} />);
    screen.rerender(<Controls names={['check']} />);
    press('check');
    expect(pressed).toEqual(['check']);
  });
});

test.each([
  [false, 3],
  [true, 0],
])('fingers, VoiceOver and TalkBack press a control, unless disabled: %s', (disabled, presses) => {
  render(<Controls names={['check']} disabled={disabled} />);
  const button = screen.getByRole('button', { name: 'check', disabled });
  press(button);
  fireEvent(button, 'accessibilityTap');
  fireEvent(button, 'click');
  expect(pressed).toHaveLength(presses);
});

describe('typing', () => {
  test('the signed keypad takes one point, and its minus turns the sign over', () => {
    render(<Entry decimals />);
    for (const key of ['minus', 'point', 4, 'point', 5, 'minus', 0, 'minus']) press(`key-${key}`);
    fireEvent(field(), 'submitEditing');
    expect(pressed).toEqual(['-0.45']);
  });

  test('a comma is questioned only once the number is handed in', () => {
    render(<Entry />);
    fireEvent.changeText(field(), '12,3');
    expect(screen.queryByText(/comma/)).toBeNull();
    fireEvent(field(), 'submitEditing');
    expect(screen.getByText(/comma/)).toBeVisible();
    expect(pressed).toEqual([undefined]);
  });
});
