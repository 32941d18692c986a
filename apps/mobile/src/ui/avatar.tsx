import { formatInitials } from '@site-inspection/domain/format-text';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './text';
import { useColors } from './theme';

interface AvatarProps {
  name: string;
  size?: number;
  kind?: 'person' | 'workspace';
}

export function Avatar({ name, size = 28, kind = 'person' }: AvatarProps): ReactNode {
  const colors = useColors();
  const isPerson = kind === 'person';
  const shape = isPerson
    ? { borderRadius: size / 2, backgroundColor: colors.accentSurface }
    : { borderRadius: size * 0.28, backgroundColor: colors.text };
  return (
    <View aria-hidden style={[shape, { width: size, height: size, alignItems: 'center', justifyContent: 'center' }]}>
      <Text
        weight={700}
        color={isPerson ? 'accent' : 'surface'}
        allowFontScaling={false}
        style={{ fontSize: size * 0.39, lineHeight: size * 0.6 }}
      >
        {formatInitials(name)}
      </Text>
    </View>
  );
}
