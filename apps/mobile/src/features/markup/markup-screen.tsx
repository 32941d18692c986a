import { SCREEN_MARGIN } from '@site-inspection/design/tokens';
import { deriveMarkupId } from '@site-inspection/domain/derived-ids';
import { createRequiredTextSchema } from '@site-inspection/domain/fields';
import { MAX_SHAPE_TEXT_LENGTH } from '@site-inspection/domain/limits';
import type { Shape } from '@site-inspection/domain/records/markup';
import type { Photo } from '@site-inspection/domain/records/photo';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DeletedScreen } from '../../ui/error-state';
import { Screen } from '../../ui/screen';
import { TextSheet } from '../../ui/text-sheet';
import { DarkScheme } from '../../ui/theme';
import { useLayoutSize } from '../../ui/use-layout-size';
import { MissingFileNotice } from '../photos/missing-file-notice';
import { usePhotoUri } from '../photos/use-photo-uri';
import { PermissionGate } from '../workspaces/permission-gate';
import { useRecord } from '../workspaces/workspace-context';
import { MarkupCanvas } from './markup-canvas';
import { MarkupHeader } from './markup-header';
import { ShapeActions } from './shape-actions';
import { StyleBar } from './style-bar';
import { ToolBar } from './tool-bar';
import { useMarkupEditor } from './use-markup-editor';

const NO_SHAPES: readonly Shape[] = [];
const labelSchema = createRequiredTextSchema(MAX_SHAPE_TEXT_LENGTH, 'Type the text first.');

export function MarkupScreen(): ReactNode {
  const { photoId } = useLocalSearchParams<{ photoId: string }>();
  const photo = useRecord('photos', photoId);
  const markup = useRecord('markups', deriveMarkupId(photoId));
  return (
    <DarkScheme>
      <PermissionGate permission="edit_content">
        {photo === null ? (
          <DeletedScreen noun="photo" />
        ) : (
          <Screen>
            {photo && markup !== undefined && <MarkupContent photo={photo} savedShapes={markup?.shapes ?? NO_SHAPES} />}
          </Screen>
        )}
      </PermissionGate>
    </DarkScheme>
  );
}

function MarkupContent({ photo, savedShapes }: { photo: Photo; savedShapes: readonly Shape[] }): ReactNode {
  const insets = useSafeAreaInsets();
  const editor = useMarkupEditor(photo, savedShapes);
  const { uri, errorCode } = usePhotoUri(photo, 'preview');
  const [frame, handleLayout] = useLayoutSize();
  const [editedLabel, setEditedLabel] = useState<Shape | null>(null);

  function renderCanvas(): ReactNode {
    if (errorCode) return <MissingFileNotice photo={photo} />;
    if (!uri || !frame || !editor.history.isLoaded)
      return <ActivityIndicator accessible accessibilityLabel="Loading" style={styles.flexible} />;
    return <MarkupCanvas editor={editor} imageUri={uri} imageSize={photo} frame={frame} onEditText={setEditedLabel} />;
  }

  return (
    <>
      <MarkupHeader photo={photo} history={editor.history} />
      <View aria-label="Drawing area" onLayout={handleLayout} style={styles.flexible}>
        {renderCanvas()}
      </View>
      <ShapeActions editor={editor} onEditText={setEditedLabel} />
      <StyleBar value={editor.style} onChange={editor.changeStyle} />
      <View style={[styles.tools, { paddingBottom: Math.max(8, insets.bottom) }]}>
        <ToolBar value={editor.tool} onChange={editor.selectTool} />
      </View>
      {editedLabel && (
        <TextSheet
          title={editedLabel.text ? 'Edit text' : 'Add text'}
          label="Text on the photo"
          maxLength={MAX_SHAPE_TEXT_LENGTH}
          initialValue={editedLabel.text}
          schema={labelSchema}
          submitLabel="Done"
          onSubmit={(text) => editor.commitShape({ ...editedLabel, text })}
          onClose={() => setEditedLabel(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ flexible: { flex: 1 }, tools: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 8 } });
