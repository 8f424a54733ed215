import type { RefObject } from 'react';
import type { TextInput } from 'react-native';

/** On a phone a tap on a button leaves the focus in the field, so there is nothing to restore. */
export function useTypingFocus(_field: RefObject<TextInput | null>): void {}
