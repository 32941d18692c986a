import { RADII } from '@site-inspection/design/tokens';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyleHook, FLOATING_SHADOW } from '../../ui/theme';
import { useIsNarrow } from '../../ui/use-is-narrow';

interface MapBottomBarProps {
  scale: ReactNode;
  buttons: ReactNode;
  /** Fills a card below the buttons. */
  children?: ReactNode;
}

export function MapBottomBar({ scale, buttons, children }: MapBottomBarProps): ReactNode {
  const styles = useStyles();
  // On a small phone or with large text, the card and the buttons together would cover most of the map.
  const hasOnlyCard = useIsNarrow() && Boolean(children);
  return (
    <View style={styles.bar}>
      {!hasOnlyCard && (
        <View style={styles.row}>
          <View style={[styles.scale, !children && styles.aboveLogo]}>{scale}</View>
          <View style={styles.buttons}>{buttons}</View>
        </View>
      )}
      {children ? <View style={styles.card}>{children}</View> : null}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  bar: { position: 'absolute', left: 12, right: 12, bottom: 22, gap: 12, pointerEvents: 'box-none' },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    gap: 8,
    pointerEvents: 'box-none',
  },
  scale: { flexGrow: 1, flexBasis: 92, paddingLeft: 4, pointerEvents: 'none' },
  /** The map vendor's logo is in the bottom left corner, and must stay visible. */
  aboveLogo: { marginBottom: 11 },
  buttons: {
    flexDirection: 'row',
    flexShrink: 1,
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: 8,
    pointerEvents: 'box-none',
  },
  card: { borderRadius: RADII.card, backgroundColor: colors.surface, boxShadow: FLOATING_SHADOW },
}));
