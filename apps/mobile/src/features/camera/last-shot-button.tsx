import { OVERLAY_COLORS, RADII } from '@site-inspection/design/tokens';
import type { Issue } from '@site-inspection/domain/records/issue';
import type { Photo } from '@site-inspection/domain/records/photo';
import { Image } from 'expo-image';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { getFileUri } from '../../sync/media-paths';
import { Text } from '../../ui/text';
import { createStyleHook } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { IssuePin } from '../issues/issue-pin';
import { PhotoImage } from '../photos/photo-image';
import { useProject } from '../projects/project-context';
import { useWorkspace } from '../workspaces/workspace-context';

interface LastShotButtonProps {
  photo: Photo;
  /** The issue that `photo` is linked to. */
  issue?: Issue;
  /** Since the camera opened. */
  shotCount: number;
}

export function LastShotButton({ photo, issue, shotCount }: LastShotButtonProps): ReactNode {
  const styles = useStyles();
  const { projectPath } = useProject();
  const { client } = useWorkspace();
  // The saved file can be shown at once. Its thumbnail exists only after compression.
  const localPath = useStore(client.store, ({ uploads }) => uploads.get(photo.id)?.local_path);
  return (
    <Touchable
      aria-label={`Last photo, ${shotCount} taken`}
      accessibilityValue={{ text: issue && `Issue ${issue.number}` }}
      onPress={() => router.navigate(`${projectPath}/photo/${photo.id}`)}
      style={styles.button}
    >
      <View style={styles.frame}>
        {localPath ? (
          <Image source={getFileUri(client, localPath)} cachePolicy="none" style={styles.image} />
        ) : (
          <PhotoImage photo={photo} style={styles.image} />
        )}
      </View>
      {issue && (
        <View style={styles.pin}>
          <IssuePin risk={issue.risk} number={issue.number} width={32} />
        </View>
      )}
      <View style={styles.badge}>
        <Text variant="tag" weight={700} color="onAccent" isTabular allowFontScaling={false}>
          {shotCount}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  button: { width: 58, height: 58 },
  image: { flex: 1 },
  frame: { flex: 1, overflow: 'hidden', borderWidth: 2, borderColor: OVERLAY_COLORS.text, borderRadius: RADII.field },
  pin: { position: 'absolute', bottom: -10, left: -12 },
  badge: {
    position: 'absolute',
    top: -8,
    right: -8,
    minWidth: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderRadius: RADII.pill,
    backgroundColor: colors.accent,
  },
}));
