import { openApp } from '@test/app';
import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

test.each([
  ['/free-play', false],
  ['/tutorial/1', false],
  ['/session?grade=10&mode=mul', false],
  ['/exam?grade=10&discipline=abacus', false],
  // Android has a back gesture of its own.
  ['/settings', Platform.OS === 'ios'],
])('a swipe leaves %s: %s', async (link, isEnabled) => {
  await openApp(link);
  const pages = screen.UNSAFE_root.findAll(({ type }) => type === 'RNSScreen');
  expect(pages.at(-1).props.gestureEnabled).toBe(isEnabled);
});
