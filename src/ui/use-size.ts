import { useEffectEvent, useLayoutEffect, useRef, useState, type RefObject } from 'react';
import type { LayoutChangeEvent, View } from 'react-native';

export interface Size {
  readonly width: number;
  readonly height: number;
}

interface MeasuredProps {
  readonly ref: RefObject<View | null>;
  readonly onLayout: (event: LayoutChangeEvent) => void;
}

const lastSizes = new WeakMap<Size, Size>();

/**
 * The size of the view that is given the returned props, known before the first paint. Given a
 * constant `estimate`, a remount starts from the last size, which usually saves a second render.
 */
export function useSize(estimate: Size): [Size, MeasuredProps] {
  const ref = useRef<View>(null);
  const [size, setSize] = useState(lastSizes.get(estimate) ?? estimate);

  function resize({ width, height }: Size): void {
    // A screen that is covered by another measures zero on the web.
    if (width === 0) return;
    lastSizes.set(estimate, { width, height });
    if (Math.abs(size.width - width) >= 1 || Math.abs(size.height - height) >= 1)
      setSize({ width, height });
  }

  const measure = useEffectEvent(() => {
    const box = ref.current?.getBoundingClientRect();
    if (box) resize(box);
  });
  useLayoutEffect(() => measure(), []);

  return [size, { ref, onLayout: ({ nativeEvent }) => resize(nativeEvent.layout) }];
}
