import { MIN_TOUCH_SIZE, RADII } from '@site-inspection/design/tokens';
import Palette from 'lucide-react-native/icons/palette';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../ui/icon-button';
import { createStyleHook } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { MARKUP_COLORS, type ShapeStyle, STROKE_WIDTHS } from './markup-style';

interface StyleBarProps {
  value: ShapeStyle;
  onChange: (changes: Partial<ShapeStyle>) => void;
}

/** The colors, or the stroke widths. The last button switches between the two. */
export function StyleBar({ value, onChange }: StyleBarProps): ReactNode {
  const styles = useStyles();
  const [isWidthShown, setIsWidthShown] = useState(false);
  const colorOptions = MARKUP_COLORS.map(({ name, color }) => (
    <StyleOption key={name} name={name} isSelected={color === value.color} onPress={() => onChange({ color })}>
      <View style={[styles.swatch, { backgroundColor: color }]} />
    </StyleOption>
  ));
  const widthOptions = STROKE_WIDTHS.map(({ name, stroke }) => (
    <StyleOption
      key={name}
      name={name}
      isWide
      isSelected={stroke === value.stroke}
      onPress={() => onChange({ stroke })}
    >
      <View style={[styles.line, { height: stroke * 0.6 }]} />
    </StyleOption>
  ));
  return (
    <View style={styles.bar}>
      <View role="radiogroup" style={styles.options}>
        {isWidthShown ? widthOptions : colorOptions}
      </View>
      <IconButton
        icon={isWidthShown ? Palette : SlidersHorizontal}
        label={isWidthShown ? 'Color' : 'Line width'}
        onPress={() => setIsWidthShown(!isWidthShown)}
      />
    </View>
  );
}

interface StyleOptionProps {
  name: string;
  isSelected: boolean;
  isWide?: boolean;
  onPress: () => void;
  children: ReactNode;
}

function StyleOption({ name, isSelected, isWide = false, onPress, children }: StyleOptionProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable role="radio" aria-label={name} aria-checked={isSelected} onPress={onPress} style={styles.option}>
      <View style={[styles.ring, isWide && styles.wideRing, isSelected && styles.selected]}>{children}</View>
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  bar: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: 6 },
  options: { flex: 1, flexDirection: 'row' },
  option: { flex: 1, height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  ring: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.background,
    borderRadius: RADII.pill,
  },
  wideRing: { width: '88%', backgroundColor: colors.surface },
  selected: { borderColor: colors.text },
  swatch: { width: 31, height: 31, borderWidth: 1, borderColor: colors.fieldBorder, borderRadius: RADII.pill },
  line: { width: '55%', borderRadius: RADII.pill, backgroundColor: colors.text },
}));
