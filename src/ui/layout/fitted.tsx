import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useSize, type Size } from './use-size';

interface FittedProps extends Omit<ViewProps, 'children'> {
  children: (box: Size) => ReactNode;
}

/** Centres content that is sized to its box. It is out of the flow, so it never pushes the box. */
export function Fitted({ children, ...props }: FittedProps): ReactElement {
  const [box, measured] = useSize();
  return (
    <View {...props} {...measured}>
      {box && <View style={styles.centre}>{children(box)}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  centre: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
});
