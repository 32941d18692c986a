import { RADII, type Tone, TONE_COLORS } from '@site-inspection/design/tokens';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Icon, type IconComponent } from './icon';
import { Text } from './text';
import { useColors } from './theme';

interface EmptyStateProps {
  icon: IconComponent;
  title: string;
  message: string;
  tone?: Tone;
  /** The Buttons that say what to do next. */
  children?: ReactNode;
}

/** Fills its parent. Also used for errors, denied permissions and deleted records. */
export function EmptyState({ icon, title, message, tone = 'accent', children }: EmptyStateProps): ReactNode {
  const colors = useColors();
  const { text, surface } = TONE_COLORS[tone];
  return (
    <ScrollView keyboardShouldPersistTaps="handled" alwaysBounceVertical={false} contentContainerStyle={styles.content}>
      <View style={[styles.badge, { backgroundColor: colors[surface] }]}>
        <Icon icon={icon} size={40} color={text} />
      </View>
      <Text role="heading" variant="section" align="center">
        {title}
      </Text>
      <Text color="textSecondary" align="center" style={styles.message}>
        {message}
      </Text>
      <View style={styles.actions}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 12,
    paddingHorizontal: 32,
    paddingTop: 16,
    paddingBottom: 32,
  },
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 88,
    height: 88,
    marginBottom: 8,
    borderRadius: RADII.sheet,
  },
  message: { fontSize: 16, lineHeight: 23 },
  actions: { alignSelf: 'stretch', gap: 8, marginTop: 12 },
});
