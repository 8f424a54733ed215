import type { ReactElement, Ref } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { Announcement } from './announcement';
import { usePalette } from './theme';
import { fonts, type ColorName } from './tokens';
import { useLayout } from '../layout/use-layout';

/** `maxScale` is how far large system text may grow each variant. */
const variants = {
  figure: { size: 34, leading: 1.2, font: fonts.bold, maxScale: 1.2 },
  title: { size: 23, leading: 1.3, font: fonts.bold, maxScale: 1.4 },
  heading: { size: 19, leading: 1.3, font: fonts.bold, maxScale: 1.5 },
  label: { size: 16, leading: 1.35, font: fonts.bold, maxScale: 1.6 },
  tag: { size: 13, leading: 1.2, font: fonts.bold, maxScale: 1.4 },
  body: { size: 16, leading: 1.45, font: fonts.regular, maxScale: 2 },
  caption: { size: 13, leading: 1.4, font: fonts.regular, maxScale: 2 },
} as const;

const TABLET_SCALE = 1.2;

export interface TextProps extends NativeTextProps {
  ref?: Ref<NativeText>;
  variant?: keyof typeof variants;
  color?: ColorName;
  centered?: boolean;
  /** An exact size, for figures that are fitted to their space. System text size leaves it alone. */
  size?: number;
}

/** In the role of an alert or a status, it is announced to a screen reader. */
export function Text({
  variant = 'body',
  color = 'ink',
  centered,
  size,
  maxFontSizeMultiplier,
  style,
  ...props
}: TextProps): ReactElement {
  const palette = usePalette();
  const { isTablet, fontScale } = useLayout();
  const { font, leading, maxScale, size: baseSize } = variants[variant];
  // Scaled here and not by the system, since Android caps a font's growth but not its line's.
  const scale =
    size === undefined
      ? Math.min(fontScale, maxFontSizeMultiplier ?? maxScale)
      : Math.min(Math.max(fontScale, 1), maxFontSizeMultiplier ?? 1);
  const fontSize = scale * (size ?? Math.round(baseSize * (isTablet ? TABLET_SCALE : 1)));
  const isLive = props.role === 'alert' || props.role === 'status';
  return (
    <>
      <NativeText
        allowFontScaling={false}
        {...props}
        style={[
          {
            color: palette[color],
            fontFamily: font,
            fontSize,
            lineHeight: Math.round(fontSize * leading),
            includeFontPadding: false,
          },
          centered && { textAlign: 'center' },
          style,
        ]}
      />
      {isLive && <Announcement {...props} />}
    </>
  );
}
