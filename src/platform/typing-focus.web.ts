import { useEffect, type RefObject } from 'react';
import type { TextInput } from 'react-native';

/** Keeps typing going to the field, through taps on buttons and after Tab has left it. */
export function useTypingFocus(field: RefObject<TextInput | null>): void {
  useEffect(() => {
    const listening = new AbortController();
    const options = { capture: true, signal: listening.signal };
    const focusOnTyping = ({ key }: KeyboardEvent): void => {
      if (/^(\d|Backspace|Process)$/.test(key)) field.current?.focus();
    };
    const keepFocus = (event: MouseEvent): void => {
      if (event.target instanceof HTMLInputElement) return;
      event.preventDefault();
      if (!field.current?.isFocused()) field.current?.focus();
    };
    document.addEventListener('keydown', focusOnTyping, options);
    document.addEventListener('mousedown', keepFocus, options);
    return () => listening.abort();
  }, [field]);
}
