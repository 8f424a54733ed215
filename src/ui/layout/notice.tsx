import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../theme/text';
import { usePalette } from '../theme/theme';
import { radius, space } from '../theme/tokens';

interface NoticeProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  /** What to do next. */
  children?: ReactNode;
}

/** Fills an empty or blocked screen with what happened and a way on. */
export function Notice({ icon: Icon, title, message, children }: NoticeProps): ReactElement {
  const palette = usePalette();
  return (
    <View style={styles.notice}>
      <View style={[styles.disc, { backgroundColor: palette.accentWash }]}>
        <Icon aria-hidden color={palette.accent} size={40} />
      </View>
      <Text role="heading" aria-level={1} variant="title" centered>
        {title}
      </Text>
      {message !== undefined && (
        <Text color="inkSoft" centered>
          {message}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 440,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: space.md,
    padding: space.md,
  },
  disc: { alignSelf: 'center', padding: space.xl, borderRadius: radius.round },
});
