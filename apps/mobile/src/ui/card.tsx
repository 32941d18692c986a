import { type ColorName, RADII } from '@site-inspection/design/tokens';
import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { COMPACT_FONT_SCALE, Text } from './text';
import { createStyleHook } from './theme';
import { Touchable } from './touchable';

/** A padded surface. */
export function Card({ children, style }: { children: ReactNode; style?: StyleProp<ViewStyle> }): ReactNode {
  const styles = useStyles();
  return <View style={[styles.card, styles.padded, style]}>{children}</View>;
}

/** A surface with a divider between its children, which are usually ListRows. */
export function RowGroup({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <View style={styles.divider} />}
            {child}
          </Fragment>
        ))}
    </View>
  );
}

/** One row of a virtualized list that looks like a RowGroup. */
export function GroupedRow({
  isFirst,
  isLast,
  children,
}: {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}): ReactNode {
  const styles = useStyles();
  return <View style={[styles.card, !isFirst && styles.openTop, !isLast && styles.openBottom]}>{children}</View>;
}

interface Statistic {
  label: string;
  value: number;
  color?: ColorName;
  onPress?: () => void;
}

export function StatisticRow({ statistics }: { statistics: readonly Statistic[] }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.statistics}>
      {statistics.map(({ label, value, color, onPress }) => {
        const Container = onPress ? Touchable : View;
        return (
          <Container
            key={label}
            accessible
            aria-label={`${label}: ${value}`}
            onPress={onPress}
            style={[styles.card, styles.statistic]}
          >
            <Text variant="section" color={color} isTabular numberOfLines={1} adjustsFontSizeToFit>
              {value.toLocaleString('en-US')}
            </Text>
            <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
              {label}
            </Text>
          </Container>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  card: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
  },
  openTop: { borderTopWidth: 0, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  openBottom: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  padded: { gap: 12, padding: 16 },
  divider: { height: 1, backgroundColor: colors.border },
  statistics: { flexDirection: 'row', gap: 8 },
  statistic: { flex: 1, paddingVertical: 12, paddingLeft: 10, paddingRight: 4 },
}));
