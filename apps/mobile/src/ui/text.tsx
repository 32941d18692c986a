import { type ColorName, type FontWeight, TYPE_SCALE } from '@site-inspection/design/tokens';
import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { FONT_FAMILIES } from './fonts';
import { useColors } from './theme';

/** The text scale limit inside a control whose width is fixed, such as a tab or a badge. */
export const COMPACT_FONT_SCALE = 1.25;
/** The limit for buttons, chips, banners and headers, which take their height from the scrolling content. */
export const CONTROL_FONT_SCALE = 1.5;
export const MAX_FONT_SCALE = 2;

/** As in the systems' own styles, larger text scales less, so that a long word still fits on one line. */
const MAX_FONT_SCALES: Record<keyof typeof TYPE_SCALE, number> = {
  title: COMPACT_FONT_SCALE,
  section: 1.5,
  headline: 1.8,
  body: MAX_FONT_SCALE,
  caption: MAX_FONT_SCALE,
  tag: MAX_FONT_SCALE,
};

interface SpanProps extends NativeTextProps {
  color?: ColorName;
  weight?: FontWeight;
}

interface TextProps extends SpanProps {
  variant?: keyof typeof TYPE_SCALE;
  align?: 'center' | 'right';
  /** For a number that changes while it is shown. */
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  align,
  isTabular,
  style,
  ...props
}: TextProps): ReactNode {
  const colors = useColors();
  const { fontWeight, ...metrics } = TYPE_SCALE[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      {...props}
      style={[
        metrics,
        { color: colors[color], fontFamily: FONT_FAMILIES[weight ?? fontWeight], textAlign: align },
        isTabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
    />
  );
}

/** A run inside a `Text` that inherits its size. */
export function Span({ color, weight, style, ...props }: SpanProps): ReactNode {
  const colors = useColors();
  return (
    <NativeText
      {...props}
      style={[color && { color: colors[color] }, weight && { fontFamily: FONT_FAMILIES[weight] }, style]}
    />
  );
}
