import { OVERLAY_COLORS, RADII } from '@site-inspection/design/tokens';
import { type ReactNode, useEffect, useId } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { create } from 'zustand';

const EXIT_ANIMATION = { duration: 200, easing: Easing.out(Easing.quad) };

interface PanelOutline {
  /** The distance from the top of the window. */
  top: number;
  backgroundColor: string;
}

/** The mounted panels by id, the topmost last. */
const mountedPanels = new Map<string, PanelOutline>();

const useExitStore = create<{ exitingPanel: PanelOutline | null }>(() => ({ exitingPanel: null }));

/** Returns the function with which a panel reports where it is. */
export function usePanelOutline(): (outline: PanelOutline) => void {
  const id = useId();
  // This cleanup runs after the layout effect that calls `startSheetExit`.
  useEffect(() => () => void mountedPanels.delete(id), [id]);
  return (outline) => mountedPanels.set(id, outline);
}

export function startSheetExit(): void {
  useExitStore.setState({ exitingPanel: [...mountedPanels.values()].at(-1) ?? null });
}

/**
 * Slides the outline of a closed sheet off the screen. The sheet and its Modal are already unmounted, so the
 * animation delays neither the next touch nor the next Modal.
 */
export function SheetExitHost(): ReactNode {
  const panel = useExitStore((state) => state.exitingPanel);
  return panel && <ExitingPanel panel={panel} />;
}

function ExitingPanel({ panel }: { panel: PanelOutline }): ReactNode {
  const distance = useWindowDimensions().height - panel.top;
  const progress = useSharedValue(0);
  const panelStyle = useAnimatedStyle(() => ({ transform: [{ translateY: distance * progress.get() }] }));
  const scrimStyle = useAnimatedStyle(() => ({ opacity: 1 - progress.get() }));

  useEffect(() => {
    progress.set(withTiming(1, EXIT_ANIMATION));
    const timer = setTimeout(() => useExitStore.setState({ exitingPanel: null }), EXIT_ANIMATION.duration);
    return () => clearTimeout(timer);
  }, [progress]);

  return (
    <View aria-hidden style={styles.container}>
      <Animated.View style={[SHEET_STYLES.scrim, scrimStyle]} />
      <Animated.View style={[StyleSheet.absoluteFill, SHEET_STYLES.corners, panel, panelStyle]} />
    </View>
  );
}

export const SHEET_STYLES = StyleSheet.create({
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: OVERLAY_COLORS.scrim },
  corners: { borderTopLeftRadius: RADII.sheet, borderTopRightRadius: RADII.sheet },
});

const styles = StyleSheet.create({
  container: { ...StyleSheet.absoluteFill, overflow: 'hidden', pointerEvents: 'none' },
});
