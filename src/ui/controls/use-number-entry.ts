import { useLayoutEffect, useRef, useState } from 'react';

import {
  MAX_TYPED_DIGITS,
  parseTypedNumber,
  type Refusal,
  type TypingOptions,
} from '@/core/number/typed-number';
import { useTranslation } from '@/i18n';

type Change = (text: string) => string;

export interface NumberEntry {
  readonly text: string;
  /** Why the text cannot be taken, in words for the person typing. */
  readonly complaint: string | undefined;
  readonly setText: (text: string) => void;
  readonly pressDigit: (digit: number) => void;
  /** Only an entry that takes decimals has these two keys. */
  readonly pressPoint: (() => void) | undefined;
  readonly pressMinus: (() => void) | undefined;
  readonly erase: () => void;
  /** The number typed so far. Without one, it shows the complaint and gives undefined. */
  readonly read: () => `${number}` | undefined;
}

/** More typing can mend these, as it takes "1,2" on to "1,234", so they wait to be read. */
const UNFINISHED: readonly Refusal[] = ['empty', 'strayComma'];

const withPoint: Change = (text) => (text.includes('.') ? text : `${text}.`);
const withOtherSign: Change = (text) => (/^[-−]/.test(text) ? text.slice(1) : `−${text}`);
const withoutLast: Change = (text) => Array.from(text).slice(0, -1).join('');

/**
 * Works a `NumberField` and its `Keypad` over text that the caller keeps. Each key is sent as a
 * change, so that keys pressed between two renders all count.
 */
export function useNumberEntry(
  text: string,
  setText: (change: Change) => void,
  { decimals = false }: TypingOptions = {},
): NumberEntry {
  const { t } = useTranslation();
  const [refused, setRefused] = useState<{ text: string; cause: Refusal }>();
  // The keys read the text from here, so that typing does not draw the keypad again.
  const shown = useRef(text);
  useLayoutEffect(() => {
    shown.current = text;
  }, [text]);

  function edit(change: Change): void {
    const fits = (before: string): boolean =>
      parseTypedNumber(change(before), { decimals }).kind !== 'tooLong';
    setRefused(fits(shown.current) ? undefined : { text: shown.current, cause: 'tooLong' });
    setText((before) => (fits(before) ? change(before) : before));
  }

  const typed = parseTypedNumber(text, { decimals });
  const fault = typed.kind === 'number' || UNFINISHED.includes(typed.kind) ? undefined : typed.kind;
  const cause = refused?.text === text ? refused.cause : fault;
  return {
    text,
    complaint: cause && t(`common.keypad.${cause}`, { max: MAX_TYPED_DIGITS }),
    setText: (next) => edit(() => next),
    pressDigit: (digit) => edit((before) => before.replace(/^(−?)0$/, '$1') + digit),
    pressPoint: decimals ? () => edit(withPoint) : undefined,
    pressMinus: decimals ? () => edit(withOtherSign) : undefined,
    erase: () => edit(withoutLast),
    read() {
      if (typed.kind === 'number') return typed.value;
      setRefused({ text, cause: typed.kind });
      return undefined;
    },
  };
}
