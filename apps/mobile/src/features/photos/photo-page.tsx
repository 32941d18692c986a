import type { Shape } from '@site-inspection/domain/records/markup';
import type { Photo } from '@site-inspection/domain/records/photo';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { OverlayTag } from '../../ui/tag';
import { MarkedPhoto } from './marked-photo';
import { MissingFileNotice } from './missing-file-notice';
import { usePhotoUri } from './use-photo-uri';

interface PhotoPageProps {
  photo: Photo;
  shapes?: readonly Shape[];
  /** Loads the original. */
  isZoomed: boolean;
}

/** One photo of the viewer, at the best size that this phone has. */
export function PhotoPage({ photo, shapes, isZoomed }: PhotoPageProps): ReactNode {
  const thumbnail = usePhotoUri(photo, 'thumbnail');
  const preview = usePhotoUri(photo, 'preview');
  if (!preview.uri && !thumbnail.uri) {
    return preview.errorCode ? (
      <MissingFileNotice photo={photo} />
    ) : (
      <ActivityIndicator accessible accessibilityLabel="Loading" style={styles.flexible} />
    );
  }
  return (
    <>
      <MarkedPhoto
        photo={photo}
        shapes={shapes}
        size={isZoomed ? 'original' : 'preview'}
        fit="contain"
        style={styles.flexible}
      />
      {preview.errorCode && (
        <View style={styles.tag}>
          <OverlayTag icon={CloudOff} label="Full size not downloaded yet" />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  tag: { position: 'absolute', top: 12, alignSelf: 'center' },
});
