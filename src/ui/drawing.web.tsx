import { memo, type ReactElement } from 'react';

import type { DrawingProps } from './drawing';

/** As an image, which the browser rasterises once however often it is shown. */
export const Drawing = memo(function Drawing({ svg, width, height }: DrawingProps): ReactElement {
  const src = `data:image/svg+xml,${encodeURIComponent(svg)}`;
  return (
    <img
      alt=""
      src={src}
      decoding="sync"
      style={{ display: 'block', width, height, pointerEvents: 'none' }}
    />
  );
});
