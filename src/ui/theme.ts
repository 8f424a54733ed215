import { createContext, useContext } from 'react';
import { useColorScheme } from 'react-native';

import { palettes, type Palette } from './tokens';

export type Scheme = keyof typeof palettes;

/** Fixes the scheme for a part of the app, such as the flash stage, which is always dark. */
export const SchemeOverride = createContext<Scheme | undefined>(undefined);

export function useScheme(): Scheme {
  const system = useColorScheme();
  return useContext(SchemeOverride) ?? (system === 'dark' ? 'dark' : 'light');
}

export function usePalette(): Palette {
  return palettes[useScheme()];
}
