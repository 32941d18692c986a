import { OVERLAY_COLORS, RADII } from '@site-inspection/design/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '../../ui/touchable';

/** Never disabled: `Capture.takePhoto` queues every press. */
export function ShutterButton({ onPress }: { onPress: () => void }): ReactNode {
  return (
    <Touchable aria-label="Take photo" hitSlop={8} onPress={onPress} style={styles.ring}>
      <View style={styles.disc} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: 80,
    height: 80,
    padding: 4,
    borderWidth: 4,
    borderColor: OVERLAY_COLORS.text,
    borderRadius: RADII.pill,
  },
  disc: { flex: 1, borderRadius: RADII.pill, backgroundColor: OVERLAY_COLORS.text },
});
