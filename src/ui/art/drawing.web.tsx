import type { ReactElement } from 'react';

import type { DrawingProps } from './drawing';

export function svgUrl(svg: string): string {
  return `data:image/svg+xml,${encodeURIComponent(svg)}`;
}

/** As an image, which the browser rasterises once however often it is shown. */
export function Drawing({ svg, width, height }: DrawingProps): ReactElement {
  return (
    <img
      alt=""
      src={svgUrl(svg)}
      decoding="sync"
      style={{ display: 'block', width, height, pointerEvents: 'none' }}
    />
  );
}
