import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';

import { IconDisc, type Tint } from '../art/icon-disc';
import { ROW, RowWords } from '../layout/row';
import { Tappable, type TappableProps } from './tappable';
import { Text } from '../theme/text';
import { usePalette } from '../theme/theme';
import type { ColorName } from '../theme/tokens';

interface LinkRowProps extends Omit<TappableProps, 'children'> {
  icon?: LucideIcon;
  tint?: Tint;
  /** Stands where the icon would. */
  picture?: ReactNode;
  detail?: string;
  /** A score or a verdict, before the chevron. */
  badge?: { text: string; color: ColorName };
}

/** A row that leads somewhere. */
export function LinkRow({
  icon,
  tint,
  picture,
  detail,
  badge,
  style,
  ...props
}: LinkRowProps): ReactElement {
  const palette = usePalette();
  return (
    <Tappable
      {...props}
      label={[props.label, detail, badge?.text].filter(Boolean).join(', ')}
      style={[ROW, style]}
    >
      {icon && <IconDisc icon={icon} tint={tint} />}
      {picture}
      <RowWords label={props.label} detail={detail} />
      {badge && (
        <Text variant="label" color={badge.color}>
          {badge.text}
        </Text>
      )}
      <ChevronRight aria-hidden color={palette.inkSoft} size={20} />
    </Tappable>
  );
}
