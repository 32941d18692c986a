import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { goBack } from './go-back';
import { IconButton } from './icon-button';
import { COMPACT_FONT_SCALE, CONTROL_FONT_SCALE, Text } from './text';

export const HEADER_HEIGHT = 56;

interface HeaderProps {
  title?: string;
  subtitle?: ReactNode;
  /** `close` for a form that slides up. */
  navigation?: 'back' | 'close';
  onNavigate?: () => void;
  /** IconButtons at the end. */
  children?: ReactNode;
}

export function Header({
  title,
  subtitle,
  navigation = 'back',
  onNavigate = goBack,
  children,
}: HeaderProps): ReactNode {
  const isBack = navigation === 'back';
  return (
    <View style={styles.header}>
      <IconButton icon={isBack ? ChevronLeft : X} label={isBack ? 'Back' : 'Close'} onPress={onNavigate} />
      <View style={styles.titles}>
        {title ? (
          <Text role="heading" variant="headline" numberOfLines={1} maxFontSizeMultiplier={CONTROL_FONT_SCALE}>
            {title}
          </Text>
        ) : null}
        {typeof subtitle === 'string' ? <HeaderSubtitle text={subtitle} /> : subtitle}
      </View>
      {children}
    </View>
  );
}

export function HeaderSubtitle({ text }: { text: string }): ReactNode {
  return (
    <Text variant="caption" color="textSecondary" numberOfLines={1} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', minHeight: HEADER_HEIGHT, paddingHorizontal: 4 },
  titles: { flex: 1, paddingVertical: 6, paddingRight: 12 },
});
