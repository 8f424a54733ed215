import { Image } from 'expo-image';
import { memo, type ReactElement } from 'react';

export interface DrawingProps {
  /** A whole SVG document of the app's own making, in ASCII. */
  svg: string;
  width: number;
  height: number;
}

/** One native view however many shapes it has. Android reads a data address only as base64. */
export const Drawing = memo(function Drawing({ svg, width, height }: DrawingProps): ReactElement {
  return (
    <Image
      accessible={false}
      source={{ uri: `data:image/svg+xml;base64,${btoa(svg)}` }}
      cachePolicy="memory"
      contentFit="fill"
      pointerEvents="none"
      style={{ width, height }}
    />
  );
});
