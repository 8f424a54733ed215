import { useLayoutEffect, useRef, type ReactElement } from 'react';

import { usePalette } from '@/ui/theme/theme';
import { fonts } from '@/ui/theme/tokens';

import type { ReadoutProps } from './readout';

/** Written straight into a box of its own, since here a render would share the beads' thread. */
export function Readout({ controller, size }: ReadoutProps): ReactElement {
  const { ink } = usePalette();
  const box = useRef<HTMLDivElement>(null);
  useLayoutEffect(() => {
    const text = document.createTextNode(String(controller.value()));
    box.current?.replaceChildren(text);
    return controller.subscribe(({ value }) => (text.data = String(value)));
  }, [controller]);
  const font = `${size}px/1.2 ${fonts.bold}`;
  return (
    <div
      ref={box}
      data-testid="readout"
      style={{ font, color: ink, height: '100%', textAlign: 'center', contain: 'strict' }}
    />
  );
}
