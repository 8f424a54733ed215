import { useWindowDimensions } from 'react-native';

export interface Layout {
  readonly isLandscape: boolean;
  readonly isTablet: boolean;
  /** Little height to spare: a small phone, or any phone on its side. */
  readonly isShort: boolean;
}

export function useLayout(): Layout {
  const { width, height } = useWindowDimensions();
  return {
    isLandscape: width > height,
    isTablet: Math.min(width, height) >= 600,
    isShort: height < 680,
  };
}
