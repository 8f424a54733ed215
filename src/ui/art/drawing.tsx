import { memo, type ReactElement } from 'react';
import { SvgXml } from 'react-native-svg';

export interface DrawingProps {
  /** A whole SVG document of the app's own making. */
  svg: string;
  width: number;
  height: number;
}

export const Drawing = memo(function Drawing({ svg, width, height }: DrawingProps): ReactElement {
  return <SvgXml aria-hidden xml={svg} width={width} height={height} pointerEvents="none" />;
});
