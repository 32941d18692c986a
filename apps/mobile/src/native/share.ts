import { AppError } from '@site-inspection/domain/errors';
import { setStringAsync } from 'expo-clipboard';
import { Directory } from 'expo-file-system';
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
      // With `urls`, Android offers only the apps that accept several files.
      const content = urls.length === 1 ? { url: urls[0] } : { urls };
      await Share.open({ ...content, type: mimeType, failOnCancel: false });
    },
    async saveFile({ uri, fileName }, mimeType) {
      const directory = await pickDirectory();
      directory.createFile(findUnusedName(directory, fileName), mimeType).write(await files.readBytes(uri));
    },
    async shareUrl(url, title) {
      await Share.open({ url, title, subject: title, failOnCancel: false });
    },
    async copyText(text) {
      await setStringAsync(text);
    },
  };
}

async function pickDirectory(): Promise<Directory> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (/cancel/i.test(String(error))) throw new AppError('cancelled', 'directory picker was dismissed');
    throw error;
  }
}

/** On iOS, `createFile` fails if the name exists. */
function findUnusedName(directory: Directory, fileName: string): string {
  const usedNames = new Set(directory.list().map((entry) => entry.name));
  let candidate = fileName;
  for (let copyNumber = 2; usedNames.has(candidate); copyNumber += 1)
    candidate = fileName.replace(/(\.\w+)?$/, ` (${copyNumber})$1`);
  return candidate;
}
