import { CONTROL_HEIGHT, RADII } from '@site-inspection/design/tokens';
import Circle from 'lucide-react-native/icons/circle';
import MousePointer from 'lucide-react-native/icons/mouse-pointer-2';
import MoveUpRight from 'lucide-react-native/icons/move-up-right';
import Signature from 'lucide-react-native/icons/signature';
import Square from 'lucide-react-native/icons/square';
import Type from 'lucide-react-native/icons/type';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconComponent } from '../../ui/icon';
import { createStyleHook } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import type { Tool } from './markup-style';

const TOOLS: { tool: Tool; label: string; icon: IconComponent }[] = [
  { tool: 'select', label: 'Select', icon: MousePointer },
  { tool: 'arrow', label: 'Arrow', icon: MoveUpRight },
  { tool: 'rectangle', label: 'Rectangle', icon: Square },
  { tool: 'ellipse', label: 'Ellipse', icon: Circle },
  { tool: 'freehand', label: 'Freehand', icon: Signature },
  { tool: 'text', label: 'Text', icon: Type },
];

export function ToolBar({ value, onChange }: { value: Tool; onChange: (tool: Tool) => void }): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Tool" style={styles.bar}>
      {TOOLS.map(({ tool, label, icon }) => (
        <Touchable
          key={tool}
          role="radio"
          aria-label={label}
          aria-checked={tool === value}
          onPress={() => onChange(tool)}
          style={[styles.tool, tool === value && styles.selected]}
        >
          <Icon icon={icon} size={22} color={tool === value ? 'background' : 'text'} />
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  bar: {
    flexDirection: 'row',
    padding: 5,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.button + 6,
    backgroundColor: colors.surface,
  },
  tool: { flex: 1, height: CONTROL_HEIGHT, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.button },
  selected: { backgroundColor: colors.text },
}));
