import { RADII, type Tone, TONE_COLORS } from '@site-inspection/design/tokens';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconComponent } from './icon';
import { CONTROL_FONT_SCALE, Span, Text } from './text';
import { useColors } from './theme';
import { Touchable } from './touchable';
import { useIsNarrow } from './use-is-narrow';

export interface BannerProps {
  icon: IconComponent;
  title: string;
  /** Follows the title on the same line. */
  detail?: string;
  /** A sentence below the title. */
  message?: string;
  tone?: Tone;
  onPress?: () => void;
  /** Replaces the chevron. */
  actionLabel?: string;
}

export function Banner({
  icon,
  title,
  detail,
  message,
  tone = 'accent',
  onPress,
  actionLabel,
}: BannerProps): ReactNode {
  const colors = useColors();
  const isNarrow = useIsNarrow();
  const color = tone === 'accent' ? 'text' : TONE_COLORS[tone].text;
  const Container = onPress ? Touchable : View;
  return (
    <Container
      accessible
      aria-live="polite"
      hitSlop={2}
      onPress={onPress}
      style={[styles.banner, { backgroundColor: colors[TONE_COLORS[tone].surface] }]}
    >
      <Icon icon={icon} size={18} color={color} />
      <View style={[styles.flexible, isNarrow ? styles.column : styles.row]}>
        <Text
          color={color}
          maxFontSizeMultiplier={CONTROL_FONT_SCALE}
          style={[styles.text, !isNarrow && styles.flexible]}
        >
          <Span weight={600}>{title}</Span>
          {detail ? ` · ${detail}` : null}
          {message ? `\n${message}` : null}
        </Text>
        {actionLabel ? (
          <Text
            weight={600}
            color={color}
            maxFontSizeMultiplier={CONTROL_FONT_SCALE}
            style={[styles.text, isNarrow && styles.underlined]}
          >
            {actionLabel}
          </Text>
        ) : null}
      </View>
      {onPress && !actionLabel && <Icon icon={ChevronRight} size={18} color={color} />}
    </Container>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 44,
    paddingHorizontal: 12,
    paddingVertical: 10,
    borderRadius: RADII.field,
  },
  text: { fontSize: 14 },
  underlined: { textDecorationLine: 'underline' },
  flexible: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  column: { gap: 4 },
});
