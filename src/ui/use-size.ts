import { useLayoutEffect, useRef, useState, type RefObject } from 'react';
import type { LayoutChangeEvent, View } from 'react-native';

export interface Size {
  readonly width: number;
  readonly height: number;
}

interface MeasuredProps {
  readonly ref: RefObject<View | null>;
  readonly onLayout: (event: LayoutChangeEvent) => void;
}

/** The size of the view that is given the returned props. It is known before the first paint. */
export function useSize(estimate: Size): [Size, MeasuredProps] {
  const ref = useRef<View>(null);
  const [size, setSize] = useState(estimate);

  function resize({ width, height }: Size): void {
    // A screen that is covered by another measures zero on the web.
    if (width === 0) return;
    setSize((old) =>
      Math.abs(old.width - width) < 1 && Math.abs(old.height - height) < 1
        ? old
        : { width, height },
    );
  }

  useLayoutEffect(() => {
    const box = ref.current?.getBoundingClientRect();
    if (box) resize(box);
  }, []);

  return [size, { ref, onLayout: ({ nativeEvent }) => resize(nativeEvent.layout) }];
}
