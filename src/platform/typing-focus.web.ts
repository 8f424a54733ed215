import { useEffect, type RefObject } from 'react';
import type { TextInput } from 'react-native';

/** Sends typing to the field even after a click has moved the focus to a button. */
export function useTypingFocus(field: RefObject<TextInput | null>): void {
  useEffect(() => {
    const focusOnTyping = ({ key }: KeyboardEvent): void => {
      if (/^(\d|Backspace|Process)$/.test(key)) field.current?.focus();
    };
    const focusAfterPointer = ({ detail }: MouseEvent): void => {
      if (detail > 0) field.current?.focus();
    };
    document.addEventListener('keydown', focusOnTyping, { capture: true });
    document.addEventListener('click', focusAfterPointer, { capture: true });
    return () => {
      document.removeEventListener('keydown', focusOnTyping, { capture: true });
      document.removeEventListener('click', focusAfterPointer, { capture: true });
    };
  }, [field]);
}
