import type { Rendition } from '@site-inspection/domain/media';
import type { Photo } from '@site-inspection/domain/records/photo';
import { Image } from 'expo-image';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Icon } from '../../ui/icon';
import { createStyleHook } from '../../ui/theme';
import { usePhotoUri } from './use-photo-uri';

interface PhotoImageProps {
  photo: Photo;
  size?: Rendition;
  /** Must give the image its size. */
  style: StyleProp<ViewStyle>;
}

/** A photo that covers its box, or a placeholder if its file is not on this phone and cannot be fetched. */
export function PhotoImage({ photo, size = 'thumbnail', style }: PhotoImageProps): ReactNode {
  const styles = useStyles();
  const { uri, errorCode } = usePhotoUri(photo, size);
  return (
    <View style={[styles.frame, style]}>
      {uri && <Image source={uri} recyclingKey={photo.id} cachePolicy="memory" style={StyleSheet.absoluteFill} />}
      {errorCode && <Icon icon={CloudOff} color="textSecondary" />}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden', backgroundColor: colors.fill },
}));
