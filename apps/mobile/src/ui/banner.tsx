import { RADII, type Tone, TONE_COLORS } from '@site-inspection/design/tokens';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconComponent } from './icon';
import { Span, Text } from './text';
import { useColors } from './theme';
import { Touchable } from './touchable';

export interface BannerProps {
  icon: IconComponent;
  title: string;
  /** Follows the title on the same line. */
  detail?: string;
  tone?: Tone;
  onPress?: () => void;
  /** Replaces the chevron. */
  actionLabel?: string;
}

export function Banner({ icon, title, detail, tone = 'accent', onPress, actionLabel }: BannerProps): ReactNode {
  const colors = useColors();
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
      <Text color={color} style={[styles.text, styles.message]}>
        <Span weight={600}>{title}</Span>
        {detail ? ` · ${detail}` : null}
      </Text>
      {actionLabel ? (
        <Text weight={600} color={color} style={styles.text}>
          {actionLabel}
        </Text>
      ) : null}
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
  message: { flex: 1 },
});
