import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';

import { HOP_MS } from '../theme/tokens';
import type { HopProps } from './hop';

export function Hop({ times, height, children }: HopProps): ReactElement {
  const ref = useRef<HTMLDivElement>(null);
  const hop = useEffectEvent(() => {
    if (matchMedia('(prefers-reduced-motion: reduce)').matches) return;
    ref.current?.animate(
      { transform: `translateY(${-height}px)` },
      { duration: HOP_MS / 2, iterations: 2 * times, direction: 'alternate', easing: 'ease-out' },
    );
  });
  useEffect(() => hop(), []);
  return <div ref={ref}>{children}</div>;
}
