import type { Photo } from '@site-inspection/domain/records/photo';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { useWorkspace } from '../workspaces/workspace-context';

/** Fills the area of a photo whose file is not on this phone, and says why. */
export function MissingFileNotice({ photo }: { photo: Photo }): ReactNode {
  const { getMemberName } = useWorkspace();
  const isOnServer = photo.media_url !== null;
  return (
    <View style={styles.notice}>
      <Icon icon={CloudOff} size={40} color="textSecondary" />
      <Text variant="headline" align="center">
        {isOnServer ? 'Not downloaded yet' : 'Not uploaded yet'}
      </Text>
      <Text color="textSecondary" align="center">
        {isOnServer
          ? 'It appears here as soon as you have signal.'
          : `It appears here once ${getMemberName(photo.author_id)}’s phone has sent it.`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 8, padding: 32 },
});
