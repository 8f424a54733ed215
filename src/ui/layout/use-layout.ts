import { createContext, useContext } from 'react';

import { space } from '../theme/tokens';
import type { Size } from './use-size';

export interface Layout {
  readonly isLandscape: boolean;
  readonly isTablet: boolean;
  /** Little height to spare: a small phone, or any phone on its side. */
  readonly isShort: boolean;
  /** The system's text size, where 1 is the usual. */
  readonly fontScale: number;
}

export function layoutOf({ width, height, fontScale = 1 }: Size & { fontScale?: number }): Layout {
  return {
    isLandscape: width > height,
    isTablet: Math.min(width, height) >= 600,
    isShort: height < 680,
    fontScale,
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

/** The space at a screen's edge, and between its main parts. */
export function useGutter(): number {
  return useBySize({ short: space.sm, phone: space.md, tablet: space.xl });
}

/** The space between the cells of a grid. */
export function useGridGap(): number {
  return useBySize({ short: space.xs, phone: space.sm, tablet: space.md });
}
