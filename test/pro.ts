import { fireEvent, screen } from '@testing-library/react-native';

import { tap } from './app';
import { numberOfWords } from './gate-words';

export async function passGate() {
  const number = numberOfWords(screen.getByTestId('gate-words').children.join(''));
  fireEvent.changeText(screen.getByTestId('gate-input'), String(number));
  await tap('gate-submit');
}
