import type { CSSProperties, ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

const CONTAINED: CSSProperties = {
  contain: 'size layout',
  height: '100%',
  display: 'flex',
  flexDirection: 'column',
  justifyContent: 'center',
};

/** A contained box is laid out alone only if it is neither a flex item nor positioned itself. */
export function LiveBox({ children, ...props }: ViewProps): ReactElement {
  return (
    <View {...props}>
      <div style={{ position: 'absolute', inset: 0 }}>
        <div style={CONTAINED}>{children}</div>
      </div>
    </View>
  );
}
