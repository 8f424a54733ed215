import { createContext, useContext } from 'react';

import { palettes, type Palette, type Scheme } from './tokens';

/** Set to the system's scheme at the root, and to dark around the flash stage. */
export const SchemeContext = createContext<Scheme>('light');

export function usePalette(): Palette {
  return palettes[useContext(SchemeContext)];
}
