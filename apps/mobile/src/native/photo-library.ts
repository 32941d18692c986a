import { launchImageLibraryAsync, UIImagePickerPreferredAssetRepresentationMode } from 'expo-image-picker';
import { PermissionsAndroid, Platform } from 'react-native';
import type { PhotoLibraryService } from '../services/photo-library';

export const nativePhotoLibraryService: PhotoLibraryService = {
  async pickPhotos({ allowsMultiple, keepsPosition = false }) {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsMultipleSelection: allowsMultiple,
      // With these two values, both platforms copy each file unchanged.
      quality: 1,
      preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
      // Android's photo picker removes the position. Its file picker keeps it for an app with the permission.
      legacy: keepsPosition && Platform.OS === 'android' && (await requestMediaLocation()),
    });
    return (assets ?? []).map((asset) => asset.uri);
  },
};

async function requestMediaLocation(): Promise<boolean> {
  return (await PermissionsAndroid.request('android.permission.ACCESS_MEDIA_LOCATION')) === 'granted';
}
