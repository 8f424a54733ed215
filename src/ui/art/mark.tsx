import X from 'lucide-react-native/icons/x';
import { memo, type ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';

import { usePalette } from '../theme/theme';
import { washOf } from '../theme/tokens';

export type MarkKind = 'right' | 'wrong' | 'current' | 'answered' | 'waiting';

/** A teacher's mark: a red ring for right and a quiet cross for wrong; otherwise a dot. */
export const Mark = memo(function Mark({
  kind,
  size = 20,
}: {
  kind: MarkKind;
  size?: number;
}): ReactElement {
  const { vermilion, accent, inkSoft } = usePalette();
  if (kind === 'wrong') return <X aria-hidden color={inkSoft} size={size} strokeWidth={2.9} />;
  const looks: Record<typeof kind, ViewStyle> = {
    right: { borderColor: vermilion, borderWidth: Math.round(size / 6) },
    current: { backgroundColor: accent },
    answered: { backgroundColor: inkSoft, transform: [{ scale: 0.7 }] },
    waiting: { backgroundColor: washOf(inkSoft) },
  };
  return <View style={{ width: size, height: size, borderRadius: size, ...looks[kind] }} />;
});
