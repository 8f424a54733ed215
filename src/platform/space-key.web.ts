import type { KeyboardEvent } from 'react';

/** react-native-web gives Space only to buttons, but radios and switches are worked by it too. */
export function spaceKeyProps(activate: () => void): object {
  return {
    onKeyDown(event: KeyboardEvent) {
      if (event.key !== ' ') return;
      event.preventDefault();
      activate();
    },
  };
}
