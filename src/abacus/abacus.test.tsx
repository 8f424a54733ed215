import { fingerOn, flickBead, letThreadsTalk, readBeads, setBeads, touchBeads } from '@test/beads';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';

import { Abacus, ClearButton, useAbacus, type AbacusController } from '.';

beforeEach(() => jest.useFakeTimers());

async function mount(initialValue = 0, props = {}) {
  let controller: AbacusController;
  const onRender = jest.fn((rendered) => (controller = rendered));
  function Owner() {
    const abacus = useAbacus(3, initialValue);
    onRender(abacus);
    return (
      <>
        <Abacus controller={abacus} {...props} />
        <ClearButton controller={abacus} />
      </>
    );
  }
  render(<Owner />);
  await letThreadsTalk();
  const values: number[] = [];
  controller.subscribe(({ value }) => values.push(value));
  return { controller, values, onRender };
}

const settle = () => act(() => jest.advanceTimersByTimeAsync(500));
const styleOf = (bead: string) => getAnimatedStyle(screen.getByTestId(`bead-${bead}`));
const topOf = (bead: string) => styleOf(bead).transform[0].translateY;
const raised = (finger, share: number) => ({ ...finger, y: finger.y - share * finger.travel });

test('a bead follows the finger, and a half flick glides home as one change', async () => {
  const { values } = await mount();
  const [finger, rest] = [fingerOn(1, 3), topOf('1-1')];
  await touchBeads('down', finger);
  await touchBeads('move', raised(finger, 0.3));
  await settle();
  expect(topOf('1-1')).toBeCloseTo(rest - 0.3 * finger.travel);

  await touchBeads('up', raised(finger, 0.3));
  expect(values).toEqual([30]);
  expect(topOf('1-1')).toBeGreaterThan(rest - finger.travel + 1);
  await settle();
  expect(topOf('1-1')).toBeCloseTo(rest - finger.travel);
});

test('a pinch and a third finger work at once', async () => {
  await mount();
  const [index, thumb, other] = [fingerOn(0, 'five', 0), fingerOn(0, 3, 1), fingerOn(2, 1, 2)];
  await touchBeads('down', index, thumb, other);
  await touchBeads('up', raised(index, -1), raised(thumb, 1), other);
  expect(readBeads()).toBe(108);
});

test('a cancelled touch leaves nothing stuck', async () => {
  await mount();
  const [finger, rest] = [fingerOn(0, 1), topOf('0-1')];
  await touchBeads('down', finger);
  await touchBeads('move', raised(finger, 0.4));
  await touchBeads('cancel', finger);
  await settle();
  expect(topOf('0-1')).toBeCloseTo(rest);
  await setBeads(2);
});

test('a rotation in mid-touch keeps the value and lets go of the bead', async () => {
  await mount(40);
  const finger = fingerOn(0, 1);
  await touchBeads('down', finger);
  await touchBeads('move', raised(finger, 0.4));
  fireEvent(screen.getByTestId('abacus'), 'layout', {
    nativeEvent: { layout: { width: 700, height: 500 } },
  });
  await settle();
  await touchBeads('up', raised(finger, 2));
  expect(fingerOn(0, 1).travel).toBeGreaterThan(finger.travel);
  expect(readBeads()).toBe(40);
  expect(topOf('0-1')).toBeCloseTo(topOf('2-1'));
  await setBeads(47);
});

test('a move renders neither the screen nor the other rods', async () => {
  const { onRender } = await mount();
  // A render gives the view a new props object.
  const propsOfRods = () => [0, 1, 2].map((rod) => screen.getByTestId(`rod-${rod}`).props);
  const before = propsOfRods();
  await flickBead(1, 2, 'up');
  expect(propsOfRods().map((props, rod) => props === before[rod])).toEqual([true, false, true]);
  expect(onRender).toHaveBeenCalledTimes(1);
});

test('a touch that was on its way when the beads were set does not spoil them', async () => {
  const { controller } = await mount();
  const finger = fingerOn(0, 1);
  await touchBeads('down', finger);
  act(() => controller.set(500));
  await touchBeads('up', finger);
  await settle();
  expect(readBeads()).toBe(500);
  expect(topOf('0-1')).toBeCloseTo(topOf('1-1'));
});

test('Clear can be undone until the next move, and a double tap does not undo it', async () => {
  await mount(72);
  const pressClear = () => fireEvent.press(screen.getByTestId('clear'));
  pressClear();
  pressClear();
  await settle();
  expect(readBeads()).toBe(0);
  pressClear();
  expect(readBeads()).toBe(72);

  pressClear();
  await setBeads(1);
  expect(screen.getByTestId('clear')).toHaveAccessibleName('Clear');
});

test('a screen reader hears each rod and adjusts it within 0 to 9', async () => {
  const { values } = await mount(84);
  const adjust = (name: string, actionName: string) =>
    fireEvent(screen.getByRole('adjustable', { name }), 'accessibilityAction', {
      nativeEvent: { actionName },
    });
  adjust('ones rod', 'increment');
  adjust('tens rod', 'increment');
  adjust('tens rod', 'increment');
  adjust('hundreds rod', 'decrement');
  await settle();
  expect(values).toEqual([85, 95]);
  expect(screen.getByTestId('rod-0')).toHaveAccessibilityValue({ now: 5 });
  expect(topOf('0-five')).toBeCloseTo(topOf('1-five'));
});

test('a locked abacus takes neither a finger nor a screen reader', async () => {
  const { values } = await mount(0, { locked: true });
  await flickBead(0, 1, 'up');
  fireEvent(screen.getByTestId('rod-0'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });
  expect(values).toEqual([]);
});

test.each([
  ['faint', 0.35, 0.35],
  ['touch', 1, 0],
  ['frame', 0, 0],
])(
  'faded to "%s", beads show at %d under the finger and at %d elsewhere',
  async (fade, held, free) => {
    await mount(0, { fade });
    const finger = fingerOn(0, 1);
    await touchBeads('down', finger);
    await settle();
    expect([styleOf('0-1').opacity, styleOf('1-1').opacity]).toEqual([held, free]);
    await touchBeads('up', finger);
    await settle();
    expect([styleOf('0-1').opacity, readBeads()]).toEqual([free, 1]);
  },
);
