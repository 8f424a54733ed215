import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

/** Holds live text. Its style must give it a size, since its content never does. */
export function LiveBox({ style, ...props }: ViewProps): ReactElement {
  return <View {...props} style={[style, { justifyContent: 'center' }]} />;
}
