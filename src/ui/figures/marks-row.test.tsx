import { render, screen } from '@testing-library/react-native';

import { MarksRow } from './marks-row';

test.each([
  [[...Array(13).fill('answered'), 'current', 'waiting'], '13 done, 2 to go'],
  [['right', 'wrong', 'right', 'current'], '2 right, 1 not right, 1 to go'],
])('a screen reader hears of right and wrong only once there are marks', (marks, label) => {
  render(<MarksRow marks={marks} />);
  expect(screen.getByRole('img')).toHaveAccessibleName(label);
});
