import type { PhotoSize } from '@site-inspection/domain/media';
import type { Photo } from '@site-inspection/domain/records/photo';
import { Image } from 'expo-image';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Icon } from '../../ui/icon';
import { createStyleHook } from '../../ui/theme';
import { useWorkspace } from '../workspaces/workspace-context';
import type { ImageFit } from './fit-image';
import { usePhotoUri } from './use-photo-uri';

interface PhotoImageProps {
  photo: Photo;
  size?: PhotoSize;
  fit?: ImageFit;
  /** Must give the image its size. */
  style: StyleProp<ViewStyle>;
  /** Laid over the image, once there is one. */
  children?: ReactNode;
}

/** A photo, or a cached rendition until `size` is on this phone, or a placeholder if no file can be fetched. */
export function PhotoImage({ photo, size = 'thumbnail', fit = 'cover', style, children }: PhotoImageProps): ReactNode {
  const styles = useStyles();
  const { media } = useWorkspace().client;
  const file = usePhotoUri(photo, size);
  const uri = file.uri ?? media.peekPhotoUri(photo, 'preview') ?? media.peekPhotoUri(photo, 'thumbnail');
  return (
    <View style={[styles.frame, fit === 'cover' && styles.filled, style]}>
      {uri ? (
        <>
          <Image
            source={uri}
            recyclingKey={photo.id}
            cachePolicy="memory"
            contentFit={fit}
            // An original is requested only to be zoomed into.
            allowDownscaling={size !== 'original'}
            style={StyleSheet.absoluteFill}
          />
          {children}
        </>
      ) : (
        file.errorCode && <Icon icon={CloudOff} color="textSecondary" />
      )}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  filled: { backgroundColor: colors.fill },
}));
