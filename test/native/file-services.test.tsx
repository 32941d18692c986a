import { nativeDocumentService } from '@site-inspection/mobile/src/native/documents';
import { createNativeFileService } from '@site-inspection/mobile/src/native/files';
import { nativePrintService } from '@site-inspection/mobile/src/native/print';
import { createNativeShareService } from '@site-inspection/mobile/src/native/share';
import { createNativeTransferService } from '@site-inspection/mobile/src/native/transfers';
import axios, { type AxiosAdapter } from 'axios';
import { Asset } from 'expo-asset';
import { digest } from 'expo-crypto';
import { Directory, DownloadTask, File, UploadType } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';
import Share from 'react-native-share';

// jest-expo gives expo-file-system the library's own in-memory file system.
jest.mock('expo-crypto');
jest.mock('expo-print');
jest.mock('react-native-pdf-renderer', () => jest.fn());
jest.mock('react-native-share', () => ({ open: jest.fn() }));

interface PartList {
  getParts: () => unknown[];
}

const NativeFormData = jest.requireActual<{ default: new () => PartList }>(
  'react-native/Libraries/Network/FormData',
).default;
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
  const sendRequest = jest.fn<ReturnType<AxiosAdapter>, Parameters<AxiosAdapter>>((config) =>
    Promise.resolve({ status: 413, statusText: '', data: '{}', headers: {}, config }),
  );
  const transfers = createNativeTransferService(
    axios.create({ adapter: sendRequest, env: { FormData: NativeFormData } }),
  );

  function mockDownload(downloadAsync: () => Promise<File>): void {
    jest.spyOn(DownloadTask.prototype, 'downloadAsync').mockImplementation(downloadAsync);
  }

  test('an upload on iOS is a multipart task with the part `file`', async () => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    const upload = jest.spyOn(File.prototype, 'upload').mockResolvedValue({ status: 200, body: '{}', headers: {} });

    await transfers.uploadFile({ ...request, mimeType: 'application/pdf' });

    expect(upload).toHaveBeenCalledWith(
      request.url,
      expect.objectContaining({ uploadType: UploadType.MULTIPART, fieldName: 'file' }),
    );
  });

  test('an upload on Android streams the part `file` with no timeout', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');

    await transfers.uploadFile({ ...request, mimeType: 'application/pdf' });

    const config = sendRequest.mock.lastCall?.[0];
    expect(config?.timeout).toBe(0);
    expect((config?.data as PartList).getParts()).toMatchObject([
      { fieldName: 'file', uri: fileUri, type: 'application/pdf' },
    ]);
  });

  test('an upload on Android resolves to the status and the unparsed body', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');

    expect(await transfers.uploadFile({ ...request, mimeType: 'application/pdf' })).toEqual({
      status: 413,
      body: '{}',
    });
  });

  test.each(['HTTP 401', 'server returned HTTP 401'])('the download error "%s" becomes a status', async (message) => {
    mockDownload(() => Promise.reject(new Error(`Unable to download a file: ${message}`)));

    expect(await transfers.downloadFile(request)).toEqual({ status: 401 });
  });

  test('a download with no response rejects', async () => {
    mockDownload(() => Promise.reject(new Error('offline')));

    await expect(transfers.downloadFile(request)).rejects.toThrow('offline');
  });

  test('an aborted download rejects although its task never settles', async () => {
    mockDownload(() => new Promise(() => undefined));
    const controller = new AbortController();
    const download = transfers.downloadFile({ ...request, signal: controller.signal });

    controller.abort();

    await expect(download).rejects.toThrow('signal aborted the download');
  });
});

describe('sharing', () => {
  const share = createNativeShareService(files);
  const sharedFile = { uri: fileUri, fileName: 'Walk.pdf' };

  test('shares a copy in the cache directory under its visible name', async () => {
    await share.shareFiles([sharedFile], 'application/pdf');

    expect(Share.open).toHaveBeenCalledWith({
      url: `${files.cacheDirectory}shared/0/Walk.pdf`,
      type: 'application/pdf',
      failOnCancel: false,
    });
  });

  test('shares several files with the same name together', async () => {
    await share.shareFiles([sharedFile, sharedFile], 'application/pdf');

    expect(jest.mocked(Share.open).mock.lastCall?.[0].urls).toEqual([
      `${files.cacheDirectory}shared/0/Walk.pdf`,
      `${files.cacheDirectory}shared/1/Walk.pdf`,
    ]);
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
