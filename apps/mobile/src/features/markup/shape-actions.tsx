import type { Shape } from '@site-inspection/domain/records/markup';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/button';
import { COMPACT_FONT_SCALE, Text } from '../../ui/text';
import type { Tool } from './markup-style';
import type { MarkupEditor } from './use-markup-editor';

const TOOL_HINTS: Record<Tool, string> = {
  select: 'Tap a shape to change it. Drag to move it.',
  arrow: 'Drag toward the spot. Two fingers zoom.',
  rectangle: 'Drag from corner to corner.',
  ellipse: 'Drag across the area.',
  freehand: 'Draw with one finger. Two fingers zoom.',
  text: 'Tap where the text goes.',
};

/** The selected shape's actions, or a hint for the tool. Its height is fixed, so that the canvas never resizes. */
export function ShapeActions({
  editor,
  onEditText,
}: {
  editor: MarkupEditor;
  onEditText: (shape: Shape) => void;
}): ReactNode {
  const { selectedShape: shape, tool } = editor;
  return (
    <View style={styles.row}>
      {shape?.type === 'text' && (
        <Button label="Edit text" icon={Pencil} variant="secondary" shape="small" onPress={() => onEditText(shape)} />
      )}
      {shape ? (
        <Button label="Delete" icon={Trash} variant="danger" shape="small" onPress={() => editor.deleteShape(shape)} />
      ) : (
        <Text variant="caption" color="textSecondary" align="center" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {TOOL_HINTS[tool]}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 8, height: 48 },
});
