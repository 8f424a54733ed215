import { useCallback, useState } from 'react';

import { MAX_TYPED_DIGITS, parseTypedNumber } from '@/core/number/typed-number';
import { useTranslation } from '@/i18n';

export interface NumberEntry {
  readonly text: string;
  /** Why the text cannot be taken, in words for the person typing. */
  readonly complaint: string | undefined;
  readonly setText: (text: string) => void;
  readonly pressDigit: (digit: number) => void;
  readonly erase: () => void;
  /** The number typed so far. Without one, it shows the complaint and gives undefined. */
  readonly read: () => number | undefined;
}

/** The state behind a `NumberField` and its `Keypad`. */
export function useNumberEntry(initialText = ''): NumberEntry {
  const { t } = useTranslation();
  const [{ text, refusal }, setEntry] = useState<{ text: string; refusal?: 'empty' | 'tooLong' }>({
    text: initialText,
  });

  const edit = useCallback((change: (text: string) => string) => {
    setEntry(({ text }) => {
      const next = change(text);
      return parseTypedNumber(next).kind === 'tooLong'
        ? { text, refusal: 'tooLong' }
        : { text: next };
    });
  }, []);

  const typed = parseTypedNumber(text);
  const cause =
    refusal ?? (typed.kind === 'number' || typed.kind === 'empty' ? undefined : typed.kind);
  return {
    text,
    complaint: cause && t(`common.keypad.${cause}`, { max: MAX_TYPED_DIGITS }),
    setText: useCallback((next) => edit(() => next), [edit]),
    pressDigit: useCallback((digit) => edit((text) => (text === '0' ? '' : text) + digit), [edit]),
    erase: useCallback(() => edit((text) => text.slice(0, -1)), [edit]),
    read() {
      if (typed.kind === 'empty') setEntry({ text, refusal: 'empty' });
      return typed.kind === 'number' ? typed.value : undefined;
    },
  };
}
