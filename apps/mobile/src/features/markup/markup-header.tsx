import { SCREEN_MARGIN } from '@site-inspection/design/tokens';
import { deriveMarkupId } from '@site-inspection/domain/derived-ids';
import type { Photo } from '@site-inspection/domain/records/photo';
import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import Redo from 'lucide-react-native/icons/redo-2';
import Undo from 'lucide-react-native/icons/undo-2';
import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../services/context';
import { Button } from '../../ui/button';
import { goBack } from '../../ui/go-back';
import { HEADER_HEIGHT } from '../../ui/header';
import { IconButton } from '../../ui/icon-button';
import { DiscardSheet } from '../../ui/sheet';
import { COMPACT_FONT_SCALE, Text } from '../../ui/text';
import { Touchable } from '../../ui/touchable';
import { useAction } from '../../ui/use-action';
import { useWorkspace } from '../workspaces/workspace-context';
import { hasChanges } from './markup-edit';
import type { EditHistory } from './use-edit-history';
import { SHAPE_LIMIT_MESSAGE } from './use-markup-editor';

/** Cancel, Undo, Redo and Save. Only Save and a confirmed Cancel delete the draft. */
export function MarkupHeader({ photo, history }: { photo: Photo; history: EditHistory }): ReactNode {
  const { playHaptic } = useServices();
  const { client } = useWorkspace();
  const [step, setStep] = useState<'editing' | 'confirming' | 'closing'>('editing');
  const navigation = useNavigation();
  // It is on from the start, because turning it on at the first stroke would render every parent navigator.
  usePreventRemove(step !== 'closing', ({ data }) => {
    if (hasChanges(history.edit)) setStep('confirming');
    else navigation.dispatch(data.action);
  });
  useEffect(() => {
    if (step === 'closing') goBack();
  }, [step]);

  function closeEditor(): void {
    history.clearHistory();
    setStep('closing');
  }

  async function saveMarkup(): Promise<void> {
    if (hasChanges(history.edit)) {
      const fields = { project_id: photo.project_id, photo_id: photo.id, ...history.edit };
      await client.writeChanges([{ table: 'markups', operation: 'create', id: deriveMarkupId(photo.id), fields }]);
      playHaptic('success');
    }
    closeEditor();
  }
  // A teammate's new shapes can put the drawing over the limit.
  const saving = useAction(saveMarkup, { messages: { invalid_input: SHAPE_LIMIT_MESSAGE } });

  return (
    <View style={styles.header}>
      <Touchable hitSlop={14} onPress={goBack} style={styles.cancel}>
        <Text variant="headline" weight={400} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          Cancel
        </Text>
      </Touchable>
      <View style={styles.history}>
        <IconButton icon={Undo} label="Undo" isDisabled={!history.canUndo} onPress={history.undoEdit} />
        <IconButton icon={Redo} label="Redo" isDisabled={!history.canRedo} onPress={history.redoEdit} />
      </View>
      <Button label="Save" shape="small" onPress={saving.run} />
      {step === 'confirming' && <DiscardSheet onDiscard={closeEditor} onClose={() => setStep('editing')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', minHeight: HEADER_HEIGHT, paddingHorizontal: SCREEN_MARGIN },
  cancel: { minWidth: 68 },
  history: { flex: 1, flexDirection: 'row', justifyContent: 'center', gap: 4 },
});
