import { OVERLAY_COLORS, RADII, type Tone, TONE_COLORS } from '@site-inspection/design/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconComponent } from './icon';
import { COMPACT_FONT_SCALE, Text } from './text';
import { DarkScheme, useColors } from './theme';

interface TagProps {
  label: string;
  icon?: IconComponent;
  tone?: Tone;
}

export function Tag({ label, icon, tone = 'neutral' }: TagProps): ReactNode {
  const colors = useColors();
  const { text, surface } = TONE_COLORS[tone];
  return (
    <View style={[styles.tag, { backgroundColor: colors[surface] }]}>
      {icon && <Icon icon={icon} size={14} color={text} />}
      <Text variant="tag" color={text} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

export function TagGroup({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.group}>{children}</View>;
}

/** A dark label over a photo or a map. With `isIconOnly`, only screen readers get `label`. */
export function OverlayTag({
  label,
  icon,
  isIconOnly = false,
}: Omit<TagProps, 'tone'> & { isIconOnly?: boolean }): ReactNode {
  return (
    <DarkScheme>
      <View
        aria-label={isIconOnly ? label : undefined}
        style={[styles.tag, styles.overlay, isIconOnly && styles.iconOnly]}
      >
        {icon && <Icon icon={icon} size={14} />}
        {!isIconOnly && (
          <Text variant="tag" numberOfLines={1} maxFontSizeMultiplier={COMPACT_FONT_SCALE} style={styles.label}>
            {label}
          </Text>
        )}
      </View>
    </DarkScheme>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 8,
    paddingVertical: 4,
    borderRadius: RADII.tag,
  },
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  overlay: { backgroundColor: OVERLAY_COLORS.label },
  iconOnly: { paddingHorizontal: 5, paddingVertical: 5 },
  label: { flexShrink: 1 },
});
