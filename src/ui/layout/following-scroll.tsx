import { useEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';

interface FollowingScrollProps extends ScrollViewProps {
  /** The index of the child to keep in the middle. */
  at: number;
  /** From the start of one child to that of the next. */
  pitch: number;
}

/** Scrolls freely, and comes back to the child in hand whenever that changes. */
export function FollowingScroll({ at, pitch, ...props }: FollowingScrollProps): ReactElement {
  const { horizontal } = props;
  const ref = useRef<ScrollView>(null);
  const [length, setLength] = useState(0);
  useEffect(() => {
    if (length === 0) return;
    const offset = Math.max(0, (at + 0.5) * pitch - length / 2);
    ref.current?.scrollTo({ [horizontal ? 'x' : 'y']: offset, animated: false });
  }, [at, pitch, length, horizontal]);
  return (
    <ScrollView
      keyboardShouldPersistTaps="always"
      persistentScrollbar
      {...props}
      ref={ref}
      onLayout={({ nativeEvent: { layout } }) =>
        setLength(horizontal ? layout.width : layout.height)
      }
    />
  );
}
