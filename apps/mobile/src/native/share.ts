import { setStringAsync } from 'expo-clipboard';
import Share from 'react-native-share';
import type { FileService } from '../services/files';
import type { ShareService } from '../services/share';

export function createNativeShareService(files: FileService): ShareService {
  // Android can share only from the cache directory. The copy also gives the file its visible name.
  const directoryUri = `${files.cacheDirectory}shared/`;
  return {
    async shareFiles(sharedFiles, mimeType) {
      await files.deleteDirectory(directoryUri);
      const urls: string[] = [];
      for (const [index, { uri, fileName }] of sharedFiles.entries()) {
        const copyUri = `${directoryUri}${index}/${encodeURIComponent(fileName)}`;
        await files.copyFile(uri, copyUri);
        urls.push(copyUri);
      }
      await Share.open({ urls, type: mimeType, failOnCancel: false });
    },
    async shareUrl(url, title) {
      await Share.open({ url, title, subject: title, failOnCancel: false });
    },
    async copyText(text) {
      await setStringAsync(text);
    },
  };
}
