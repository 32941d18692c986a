import { OVERLAY_COLORS, RADII } from '@site-inspection/design/tokens';
import { formatDate, getCaptureDate } from '@site-inspection/domain/dates';
import type { ComparisonPair } from '@site-inspection/domain/project-content';
import ChevronsLeftRight from 'lucide-react-native/icons/chevrons-left-right';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { Icon } from '../../ui/icon';
import { OverlayTag } from '../../ui/tag';
import { createStyleHook, FLOATING_SHADOW } from '../../ui/theme';
import { useLayoutSize } from '../../ui/use-layout-size';
import { clampNumber } from '../photos/clamp-number';
import { PhotoImage } from '../photos/photo-image';

const ACCESSIBILITY_STEP = 0.25;
const HANDLE_SIZE = 44;

/** Shows `before` left of a divider and `after` right of it. A horizontal drag or a tap moves the divider. */
export function ComparisonSlider({ before, after }: ComparisonPair): ReactNode {
  const styles = useStyles();
  const [frame, handleLayout] = useLayoutSize();
  const width = frame?.width ?? 1;
  const fraction = useSharedValue(0.5);
  const [announcedFraction, setAnnouncedFraction] = useState(0.5);
  const clipStyle = useAnimatedStyle(() => ({ width: fraction.get() * width }));
  const dividerStyle = useAnimatedStyle(() => ({ transform: [{ translateX: fraction.get() * width }] }));

  function moveDivider({ x }: { x: number }): void {
    'worklet';
    fraction.set(clampNumber(x / width, 0, 1));
  }
  // A vertical drag fails this gesture, so that the screen scrolls.
  const panGesture = Gesture.Pan().activeOffsetX([-6, 6]).failOffsetY([-12, 12]).onUpdate(moveDivider);
  const gesture = Gesture.Race(panGesture, Gesture.Tap().maxDistance(6).onStart(moveDivider));

  function stepDivider(step: number): void {
    const nextFraction = clampNumber(announcedFraction + step, 0, 1);
    fraction.set(nextFraction);
    setAnnouncedFraction(nextFraction);
  }

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        // iOS maps `role="slider"` to no trait, so VoiceOver could not adjust it.
        accessibilityRole="adjustable"
        aria-label="Before and after comparison"
        aria-valuetext={`${Math.round(announcedFraction * 100)}% before`}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          stepDivider(nativeEvent.actionName === 'increment' ? ACCESSIBILITY_STEP : -ACCESSIBILITY_STEP)
        }
        onLayout={handleLayout}
        style={[styles.frame, { aspectRatio: Math.max(1, Math.min(1.5, after.width / after.height)) }]}
      >
        <PhotoImage photo={after} size="preview" style={StyleSheet.absoluteFill} />
        <View style={[styles.tag, styles.afterTag]}>
          <OverlayTag label={`After · ${formatDate(getCaptureDate(after), 'short')}`} />
        </View>
        <Animated.View style={[styles.clip, clipStyle]}>
          <View style={{ width, flex: 1 }}>
            <PhotoImage photo={before} size="preview" style={StyleSheet.absoluteFill} />
            <View style={[styles.tag, styles.beforeTag]}>
              <OverlayTag label={`Before · ${formatDate(getCaptureDate(before), 'short')}`} />
            </View>
          </View>
        </Animated.View>
        <Animated.View style={[styles.divider, dividerStyle]}>
          <View style={styles.line} />
          <View style={styles.handle}>
            <Icon icon={ChevronsLeftRight} size={22} />
          </View>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createStyleHook((colors) => ({
  frame: { overflow: 'hidden', borderRadius: RADII.card },
  clip: { position: 'absolute', top: 0, bottom: 0, left: 0, overflow: 'hidden' },
  tag: { position: 'absolute', top: 8 },
  beforeTag: { left: 8 },
  afterTag: { right: 8 },
  divider: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -HANDLE_SIZE / 2,
    width: HANDLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  line: { position: 'absolute', top: 0, bottom: 0, width: 3, backgroundColor: OVERLAY_COLORS.text },
  handle: {
    width: HANDLE_SIZE,
    height: HANDLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
    boxShadow: FLOATING_SHADOW,
  },
}));
