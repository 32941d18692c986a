import { OVERLAY_COLORS, RADII, SCREEN_MARGIN } from '@site-inspection/design/tokens';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconComponent } from '../../ui/icon';
import { COMPACT_FONT_SCALE, Text } from '../../ui/text';
import { DarkScheme } from '../../ui/theme';
import { SyncBanner } from '../sync-status/sync-banner';

interface MapTopBarProps {
  /** Shown below the controls. */
  notice?: ReactNode;
  hasSyncBanner?: boolean;
  children: ReactNode;
}

/** A row of controls over the top of a map. Its gradient keeps the status bar readable. */
export function MapTopBar({ notice, hasSyncBanner = false, children }: MapTopBarProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingTop: insets.top + 6 }]}>
      <StatusBarScrim />
      <View style={styles.row}>{children}</View>
      {hasSyncBanner && <SyncBanner />}
      {notice}
    </View>
  );
}

export function StatusBarScrim(): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <LinearGradient
      colors={[OVERLAY_COLORS.scrim, 'transparent']}
      style={[styles.scrim, { height: insets.top + 40 }]}
    />
  );
}

/** One line of guidance over a map. */
export function MapHint({ text, icon }: { text: string; icon?: IconComponent }): ReactNode {
  return (
    <DarkScheme>
      <View accessible aria-live="polite" style={styles.hint}>
        {icon && <Icon icon={icon} size={16} />}
        <Text
          variant="caption"
          weight={600}
          isTabular
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.hintText}
        >
          {text}
        </Text>
      </View>
    </DarkScheme>
  );
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'box-none' },
  scrim: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
    paddingHorizontal: 12,
    paddingBottom: 8,
    pointerEvents: 'box-none',
  },
  hint: {
    flexDirection: 'row',
    alignSelf: 'center',
    alignItems: 'center',
    gap: 6,
    marginHorizontal: SCREEN_MARGIN,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: RADII.card,
    backgroundColor: OVERLAY_COLORS.label,
    pointerEvents: 'none',
  },
  hintText: { flexShrink: 1 },
});
