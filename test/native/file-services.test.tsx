import { nativeDocumentService } from '@site-inspection/mobile/src/native/documents';
import { createNativeFileService } from '@site-inspection/mobile/src/native/files';
import { nativePrintService } from '@site-inspection/mobile/src/native/print';
import { createNativeShareService } from '@site-inspection/mobile/src/native/share';
import { nativeTransferService } from '@site-inspection/mobile/src/native/transfers';
import { Asset } from 'expo-asset';
import { digest } from 'expo-crypto';
import { Directory, File, UploadType } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import Share from 'react-native-share';

// jest-expo gives expo-file-system the library's own in-memory file system.
jest.mock('expo-crypto');
jest.mock('expo-print');
jest.mock('react-native-pdf-renderer', () => jest.fn());
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const files = createNativeFileService();
const fileUri = `${files.cacheDirectory}report.pdf`;
const request = {
  url: 'https://example.com/media',
  headers: {},
  fileUri,
  signal: new AbortController().signal,
  onProgress: jest.fn(),
};

beforeEach(() => files.writeBytes(fileUri, Uint8Array.of(1, 2, 3)));

describe('files', () => {
  test('a move creates the missing directories', async () => {
    await files.moveFile(fileUri, `${files.documentDirectory}moved/a/b.pdf`);

    expect(await files.listFiles(`${files.documentDirectory}moved/`)).toEqual(['a/b.pdf']);
  });

  test('a missing file has no size', async () => {
    expect(await files.getByteCount(`${files.cacheDirectory}missing`)).toBeNull();
  });

  test('deleting a missing file succeeds', async () => {
    await expect(files.deleteFile(`${files.cacheDirectory}missing`)).resolves.toBeUndefined();
  });

  test('a hash is zero-padded hexadecimal', async () => {
    jest.mocked(digest).mockResolvedValue(Uint8Array.of(0x0a, 0xff).buffer);

    expect(await files.computeSha256(fileUri)).toBe('0aff');
  });
});

describe('transfers', () => {
  test('an upload is multipart with the part `file`', async () => {
    const upload = jest.spyOn(File.prototype, 'upload').mockResolvedValue({ status: 200, body: '{}', headers: {} });

    await nativeTransferService.uploadFile({ ...request, mimeType: 'application/pdf' });

    expect(upload).toHaveBeenCalledWith(
      request.url,
      expect.objectContaining({ uploadType: UploadType.MULTIPART, fieldName: 'file' }),
    );
  });

  test.each(['response has status 401', 'response has status: 401'])(
    'the download error "%s" becomes a status',
    async (message) => {
      jest.spyOn(File, 'downloadFileAsync').mockRejectedValue(new Error(`Unable to download a file: ${message}`));

      expect(await nativeTransferService.downloadFile(request)).toEqual({ status: 401 });
    },
  );

  test('a download with no response rejects', async () => {
    jest.spyOn(File, 'downloadFileAsync').mockRejectedValue(new Error('offline'));

    await expect(nativeTransferService.downloadFile(request)).rejects.toThrow('offline');
  });
});

describe('sharing', () => {
  const share = createNativeShareService(files);
  const sharedFile = { uri: fileUri, fileName: 'Walk.pdf' };

  test('shares a copy in the cache directory under its visible name', async () => {
    await share.shareFiles([sharedFile], 'application/pdf');

    expect(Share.open).toHaveBeenCalledWith({
      urls: [`${files.cacheDirectory}shared/0/Walk.pdf`],
      type: 'application/pdf',
      failOnCancel: false,
    });
  });

  test('saving twice keeps both files', async () => {
    const directory = new Directory(files.documentDirectory, 'picked');
    directory.create({ intermediates: true });
    jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(directory);

    await share.saveFile(sharedFile, 'application/pdf');
    await share.saveFile(sharedFile, 'application/pdf');

    expect(new Set(directory.list().map(({ name }) => name))).toEqual(new Set(['Walk.pdf', 'Walk (2).pdf']));
  });

  test('dismissing the directory picker cancels the save', async () => {
    jest
      .spyOn(Directory, 'pickDirectoryAsync')
      .mockRejectedValue(new Error('The file picker was cancelled by the user'));

    await expect(share.saveFile(sharedFile, 'application/pdf')).rejects.toMatchObject({ code: 'cancelled' });
  });
});

test('printing passes the page layout and ignores the system font size', async () => {
  jest.mocked(printToFileAsync).mockResolvedValue({ uri: fileUri, numberOfPages: 1 });
  const page = { width: 595, height: 842, margins: { top: 1, right: 2, bottom: 3, left: 4 } };

  await nativePrintService.printToFile('<p>', page);

  expect(printToFileAsync).toHaveBeenCalledWith({ html: '<p>', ...page, textZoom: 100 });
});

test("a font is read from its asset's local file", async () => {
  jest
    .spyOn(Asset, 'fromModule')
    .mockReturnValue({ downloadAsync: () => Promise.resolve({ localUri: fileUri }) } as Asset);

  expect(await nativeDocumentService.readFont(1)).toBe('AQID');
});
