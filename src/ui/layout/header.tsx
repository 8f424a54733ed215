import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslation } from '@/i18n';

import { IconButton } from '../controls/button';
import { goBack } from '../navigation/navigation';
import { Text } from '../theme/text';
import { TOUCH_SIZE } from '../theme/tokens';
import { useLayout, type Layout } from './use-layout';

const LONG_TITLE = 24;

interface HeaderProps {
  title: string;
  /** Stands in the title's place, for a child who cannot read it. */
  figure?: ReactElement;
  /** A page is left by going back; a task in progress is quit. */
  exit?: 'back' | 'quit';
  onExit?: () => void;
  /** Sits at the right end. */
  children?: ReactNode;
}

/** On a phone, a long title shrinks before it wraps or runs into the counter. */
function titleSize(
  title: string,
  isPage: boolean,
  { isShort, isTablet }: Layout,
): number | undefined {
  const isLong = title.length > LONG_TITLE;
  if (isTablet) return undefined;
  if (isPage) return isShort && isLong ? 15 : undefined;
  if (isShort) return isLong ? 13 : 14;
  return isLong ? 15 : undefined;
}

export function Header({
  title,
  figure,
  exit = 'back',
  onExit = goBack,
  children,
}: HeaderProps): ReactElement {
  const { t } = useTranslation();
  const layout = useLayout();
  const isPage = exit === 'back';
  return (
    <View style={styles.row}>
      <IconButton
        testID={exit}
        icon={isPage ? ChevronLeft : X}
        label={t(isPage ? 'common.back' : 'common.close')}
        onPress={onExit}
      />
      {figure ? (
        <View role="heading" aria-level={1} aria-label={title} style={styles.figure}>
          {figure}
        </View>
      ) : (
        <Text
          role="heading"
          aria-level={1}
          variant={isPage && !layout.isShort ? 'heading' : 'label'}
          size={titleSize(title, isPage, layout)}
          color={isPage ? 'ink' : 'inkSoft'}
          centered
          numberOfLines={2}
          style={styles.title}
        >
          {title}
        </Text>
      )}
      <View style={styles.end}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
  figure: { flex: 1, alignItems: 'center' },
  end: {
    minWidth: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
});
