import { type ColorName, RADII, SCREEN_MARGIN } from '@site-inspection/design/tokens';
import type { ReactNode } from 'react';
import { type DimensionValue, View } from 'react-native';
import { createStyleHook, useColors } from './theme';

interface ProgressBarProps {
  fraction: number;
  label: string;
  color?: ColorName;
}

export function ProgressBar({ fraction, label, color = 'accent' }: ProgressBarProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const percent = Math.round(Math.min(1, fraction) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.track, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

interface SkeletonProps {
  width?: DimensionValue;
  height: DimensionValue;
  radius?: number;
}

/** A placeholder block with the size of the content that is loading. */
export function Skeleton({ width = '100%', height, radius = RADII.tag }: SkeletonProps): ReactNode {
  const colors = useColors();
  return <View style={{ width, height, borderRadius: radius, backgroundColor: colors.fill }} />;
}

/** The skeleton of a list whose rows have a picture and two lines. */
export function ListSkeleton({
  rowCount = 4,
  thumbnailSize = 44,
}: {
  rowCount?: number;
  thumbnailSize?: number;
}): ReactNode {
  const styles = useStyles();
  return (
    <View accessible aria-label="Loading" aria-busy style={styles.list}>
      {Array.from({ length: rowCount }, (_value, index) => (
        <View key={index} style={styles.row}>
          <Skeleton width={thumbnailSize} height={thumbnailSize} radius={RADII.field} />
          <View style={styles.lines}>
            <Skeleton width="70%" height={16} />
            <Skeleton width="45%" height={12} />
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  track: { height: 6, borderRadius: RADII.pill, backgroundColor: colors.fill },
  list: {
    marginHorizontal: SCREEN_MARGIN,
    marginTop: 8,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 12 },
  lines: { flex: 1, gap: 8 },
}));
