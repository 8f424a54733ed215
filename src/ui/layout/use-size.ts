import {
  createContext,
  useContext,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
  type RefObject,
} from 'react';
import type { LayoutChangeEvent, View } from 'react-native';

export interface Size {
  readonly width: number;
  readonly height: number;
}

interface MeasuredProps {
  readonly ref: RefObject<View | null>;
  readonly onLayout: (event: LayoutChangeEvent) => void;
}

/** What views that are never laid out take their size to be. */
export const AssumedSizeContext = createContext<Size | undefined>(undefined);

/**
 * The size of the view that is given the returned props: unknown at first, but never at a paint.
 * A layout event comes a frame late, so a change of `arrangement` measures again before the paint.
 */
export function useSize(arrangement?: unknown): [Size | undefined, MeasuredProps] {
  const ref = useRef<View>(null);
  const [size, setSize] = useState(useContext(AssumedSizeContext));

  function resize({ width, height }: Size): void {
    // A screen that is covered by another measures zero on the web.
    if (width === 0) return;
    if (!size || Math.abs(size.width - width) >= 1 || Math.abs(size.height - height) >= 1)
      setSize({ width, height });
  }

  const measure = useEffectEvent(() => {
    const box = ref.current?.getBoundingClientRect();
    if (box) resize(box);
  });
  useLayoutEffect(() => measure(), [arrangement]);

  return [size, { ref, onLayout: ({ nativeEvent }) => resize(nativeEvent.layout) }];
}
