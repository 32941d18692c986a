import { RADII } from '@site-inspection/design/tokens';
import ListFilter from 'lucide-react-native/icons/list-filter';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../../ui/icon';
import { COMPACT_FONT_SCALE, Text } from '../../ui/text';
import { createStyleHook, FLOATING_SHADOW } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useIsNarrow } from '../../ui/use-is-narrow';
import { getFilterName } from '../issues/issue-filter';
import type { MapFilter } from './use-map-filter';

interface MapFilterButtonProps {
  filter: MapFilter;
  issueCount: number;
  onPress: () => void;
}

export function MapFilterButton({ filter, issueCount, onPress }: MapFilterButtonProps): ReactNode {
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  const name = getFilterName(filter.issues);
  return (
    <View style={styles.slot}>
      <Touchable
        aria-label={`Filter: ${name} issues, ${issueCount}`}
        hitSlop={2}
        onPress={onPress}
        style={styles.button}
      >
        <Icon icon={ListFilter} size={18} />
        <Text weight={600} numberOfLines={1} maxFontSizeMultiplier={COMPACT_FONT_SCALE} style={styles.label}>
          {isNarrow ? name : `${name} issues`}
        </Text>
        <Text weight={600} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          · {issueCount}
        </Text>
      </Touchable>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  slot: { flex: 1, flexDirection: 'row', pointerEvents: 'box-none' },
  button: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: 4,
    height: 44,
    paddingHorizontal: 13,
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
    boxShadow: FLOATING_SHADOW,
  },
  label: { flexShrink: 1, marginLeft: 2 },
}));
