import X from 'lucide-react-native/icons/x';
import Zap from 'lucide-react-native/icons/zap';
import ZapOff from 'lucide-react-native/icons/zap-off';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { FlashMode } from '../../services/camera';
import { goBack } from '../../ui/go-back';
import { HEADER_HEIGHT } from '../../ui/header';
import { Icon } from '../../ui/icon';
import { IconButton } from '../../ui/icon-button';
import { Text } from '../../ui/text';
import { Touchable } from '../../ui/touchable';
import { usePreference } from '../auth/account-context';
import { FLASH_PREFERENCE } from './flash-preference';
import { GpsChip } from './gps-chip';
import type { Capture } from './use-capture';

const NEXT_FLASH_MODES: Record<FlashMode, FlashMode> = { off: 'auto', auto: 'on', on: 'off' };

/** Close, the GPS chip and the flash button. */
export function CameraHeader({ capture, onClose = goBack }: { capture: Capture; onClose?: () => void }): ReactNode {
  return (
    <View style={styles.header}>
      <IconButton icon={X} label="Close" onPress={onClose} />
      <GpsChip location={capture.location} />
      <FlashButton />
    </View>
  );
}

function FlashButton(): ReactNode {
  const [flash, setFlash] = usePreference(FLASH_PREFERENCE);
  const isOff = flash === 'off';
  return (
    <Touchable
      aria-label={`Flash ${flash}`}
      hitSlop={2}
      onPress={() => setFlash(NEXT_FLASH_MODES[flash])}
      style={styles.flash}
    >
      <Icon icon={isOff ? ZapOff : Zap} size={22} color={isOff ? 'text' : 'warning'} />
      {!isOff && (
        <Text variant="tag" color="warning" allowFontScaling={false}>
          {flash === 'auto' ? 'Auto' : 'On'}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    height: HEADER_HEIGHT,
    paddingHorizontal: 6,
  },
  flash: { width: 44, height: 48, alignItems: 'center', justifyContent: 'center' },
});
