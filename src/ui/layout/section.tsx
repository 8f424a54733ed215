import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../theme/text';
import { space } from '../theme/tokens';

export function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <View style={{ gap: space.sm, marginTop: space.sm }}>
      <Text
        role="heading"
        aria-level={2}
        variant="label"
        color="inkSoft"
        style={{ paddingLeft: space.xs }}
      >
        {title}
      </Text>
      {children}
    </View>
  );
}
