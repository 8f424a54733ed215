import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

export interface Size {
  readonly width: number;
  readonly height: number;
}

/** The size of the view that is given the returned `onLayout`; `estimate` until it is measured. */
export function useSize(estimate: Size): [Size, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size>();
  const onLayout = useCallback(({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    // A screen that is covered by another measures zero on the web.
    if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
  }, []);
  return [size ?? estimate, onLayout];
}
