import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './text';

interface SectionProps {
  title: string;
  /** Usually a TextButton. */
  action?: ReactNode;
  footnote?: string;
  children: ReactNode;
}

export function Section({ title, action, footnote, children }: SectionProps): ReactNode {
  return (
    <View style={styles.section}>
      <View style={styles.heading}>
        <Text role="heading" weight={600} style={styles.flexible}>
          {title}
        </Text>
        {action}
      </View>
      {children}
      {footnote ? (
        <Text variant="caption" color="textSecondary">
          {footnote}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 8 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  flexible: { flex: 1 },
});
