import type { KeyboardEvent, MouseEvent } from 'react';

/** What makes a control in a browser behave as on a phone. */
export function controlProps(role: string, activate: () => void): object {
  return {
    // A tap leaves the keyboard's focus where it is, which also spares the page two style passes.
    onMouseDown: (event: MouseEvent) => event.preventDefault(),
    // react-native-web gives Space only to buttons, but radios and switches are worked by it too.
    onKeyDown(event: KeyboardEvent) {
      if (event.key !== ' ' || role === 'button') return;
      event.preventDefault();
      activate();
    },
  };
}
