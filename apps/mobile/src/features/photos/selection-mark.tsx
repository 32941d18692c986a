import { OVERLAY_COLORS, RADII } from '@site-inspection/design/tokens';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../../ui/icon';
import { createStyleHook } from '../../ui/theme';

/** The round checkbox over a thumbnail. */
export function SelectionMark({ isSelected }: { isSelected: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.mark, isSelected && styles.selected]}>
      {isSelected && <Icon icon={Check} size={16} color="onAccent" />}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  mark: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: OVERLAY_COLORS.text,
    borderRadius: RADII.pill,
    backgroundColor: OVERLAY_COLORS.scrim,
  },
  selected: { backgroundColor: colors.accent },
}));
