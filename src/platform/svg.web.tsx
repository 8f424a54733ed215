// Metro gives this to all that import react-native-svg on the web, but for the chart. Icons and
// plain shapes need only the browser's own elements.
import type { CSSProperties, ReactElement, SVGProps } from 'react';
import { StyleSheet, type StyleProp } from 'react-native';

interface SvgProps extends Omit<SVGProps<SVGSVGElement>, 'style'> {
  testID?: string;
  style?: StyleProp<CSSProperties>;
}

export function Svg({ testID, style, ...props }: SvgProps): ReactElement {
  return <svg {...props} data-testid={testID} style={StyleSheet.flatten(style) ?? undefined} />;
}

export { Svg as default };

export const Circle = 'circle';
export const Ellipse = 'ellipse';
export const G = 'g';
export const Line = 'line';
export const Path = 'path';
export const Polygon = 'polygon';
export const Polyline = 'polyline';
export const Rect = 'rect';
