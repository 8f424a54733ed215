import { createContext, useContext } from 'react';

import type { Size } from './use-size';

export interface Layout {
  readonly isLandscape: boolean;
  readonly isTablet: boolean;
  /** Little height to spare: a small phone, or any phone on its side. */
  readonly isShort: boolean;
}

export function layoutOf({ width, height }: Size): Layout {
  return {
    isLandscape: width > height,
    isTablet: Math.min(width, height) >= 600,
    isShort: height < 680,
  };
}

/** Set at the root, so that the window has one listener and not one for each word on the screen. */
export const LayoutContext = createContext(layoutOf({ width: 390, height: 844 }));

export function useLayout(): Layout {
  return useContext(LayoutContext);
}

/** Picks the value for this size of screen. */
export function useBySize<Value>(values: Record<'short' | 'phone' | 'tablet', Value>): Value {
  const { isShort, isTablet } = useLayout();
  if (isTablet) return values.tablet;
  return isShort ? values.short : values.phone;
}
