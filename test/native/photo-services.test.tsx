import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { type CaptureMetadata, NO_POSITION } from '@site-inspection/mobile/src/exif/capture-metadata';
import { embedMetadata } from '@site-inspection/mobile/src/exif/embed-metadata';
import { readMetadata } from '@site-inspection/mobile/src/exif/read-metadata';
import { nativeCameraService } from '@site-inspection/mobile/src/native/camera';
import { createNativeImageService } from '@site-inspection/mobile/src/native/images';
import { nativePhotoLibraryService } from '@site-inspection/mobile/src/native/photo-library';
import type { CameraHandle } from '@site-inspection/mobile/src/services/camera';
import type { ImageFile } from '@site-inspection/mobile/src/services/images';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { createRef } from 'react';
import { PermissionsAndroid, Platform } from 'react-native';
import sharp from 'sharp';
import { createNodeFileService } from '../../dev/stand-ins/node-files';
import { createJpeg } from '../support/test-images';

const mockCompress = jest.fn<Promise<string>, [string, object]>();
const mockGetImageMetaData = jest.fn<Promise<object>, []>();
const mockImage = { width: 4032, height: 3024, saveAsync: jest.fn(), release: jest.fn() };
const mockContext = { renderAsync: jest.fn(), resize: jest.fn(), release: jest.fn() };

jest.mock('expo-image-picker', () => ({
  ...jest.requireActual<object>('expo-image-picker'),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: () => mockContext },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));
jest.mock('react-native-compressor', () => ({
  getImageMetaData: () => mockGetImageMetaData(),
  Image: { compress: (uri: string, options: object) => mockCompress(uri, options) },
}));

const METADATA: CaptureMetadata = {
  time: { taken_at: Date.parse('2027-01-09T01:14:05Z'), utc_offset_minutes: -210 },
  position: { lat: -34.5, lng: -58.25, accuracy_m: null, heading: 42 },
};

beforeEach(() => jest.clearAllMocks());

describe('camera', () => {
  const takePictureAsync = jest.spyOn(CameraView.prototype, 'takePictureAsync');
  const getCameraView = (): ReturnType<typeof screen.getByRole> => screen.UNSAFE_getByType(CameraView);

  function startShot(metadata = METADATA): Promise<ImageFile> | undefined {
    const size = Platform.select({ android: { width: 4032, height: 3024 }, default: { width: 3024, height: 4032 } });
    takePictureAsync.mockResolvedValue({ uri: 'file:///shot.jpg', format: 'jpg', ...size, exif: { Orientation: 6 } });
    const ref = createRef<CameraHandle>();
    render(<nativeCameraService.Viewfinder ref={ref} flash="off" zoom={0} onError={jest.fn()} />);
    return ref.current?.takePicture(metadata);
  }

  function takePicture(metadata = METADATA): Promise<ImageFile> | undefined {
    const shot = startShot(metadata);
    fireEvent(getCameraView(), 'cameraReady');
    return shot;
  }

  test('holds a shot until the camera is ready', async () => {
    void startShot();

    await new Promise((resolve) => setImmediate(resolve));

    expect(takePictureAsync).not.toHaveBeenCalled();
  });

  test('returns the upright size of a portrait shot', async () => {
    expect(await takePicture()).toEqual({ uri: 'file:///shot.jpg', width: 3024, height: 4032 });
  });

  test.each([
    [48.9, 2.2],
    [43.1, -89.4],
    [-33.9, 151.2],
    [-34.6, -58.4],
  ])('passes %d, %d as signed numbers with no Ref tag', async (lat, lng) => {
    await takePicture({ ...METADATA, position: { ...NO_POSITION, lat, lng } });

    expect(takePictureAsync.mock.lastCall?.[0]?.additionalExif).toEqual({
      DateTimeOriginal: '2027:01:08 21:44:05',
      OffsetTimeOriginal: '-03:30',
      GPSLatitude: lat,
      GPSLongitude: lng,
      GPSDateStamp: '2027:01:09',
      GPSTimeStamp: '01:14:05',
    });
  });

  test('passes no GPS tag without a fix', async () => {
    await takePicture({ ...METADATA, position: NO_POSITION });

    expect(takePictureAsync).toHaveBeenCalledWith({
      quality: 0.95,
      exif: true,
      additionalExif: { DateTimeOriginal: '2027:01:08 21:44:05', OffsetTimeOriginal: '-03:30' },
    });
  });

  test.each([
    { zoom: 0, expectedValue: 0 },
    { zoom: 0.4, expectedValue: Platform.select({ android: 0.287, default: 0.172 }) },
    { zoom: 1, expectedValue: Platform.select({ android: 1, default: 0.43 }) },
  ])('passes zoom $zoom as $expectedValue', ({ zoom, expectedValue }) => {
    render(<nativeCameraService.Viewfinder ref={null} flash="on" zoom={zoom} onError={jest.fn()} />);

    expect(getCameraView().props.zoom).toBeCloseTo(expectedValue, 3);
  });
});

describe('images', () => {
  const rootDirectory = mkdtempSync(path.join(tmpdir(), 'site-inspection-images-'));
  const files = createNodeFileService(rootDirectory);
  const images = createNativeImageService(files);
  const sourceUri = `${files.cacheDirectory}source.jpg`;
  const compressedUri = `${files.cacheDirectory}compressed.jpg`;
  const resizedUri = `${files.cacheDirectory}resized.jpg`;
  const options = { maxLongEdge: 3072, quality: 0.85 };

  afterAll(() => rmSync(rootDirectory, { recursive: true }));
  beforeEach(async () => {
    for (const uri of [sourceUri, compressedUri, resizedUri]) await files.writeBytes(uri, await createJpeg());
    for (const uri of [sourceUri, compressedUri]) await embedMetadata(files, uri, METADATA);
    jest.spyOn(files, 'getFreeByteCount').mockResolvedValue(32e9);
    mockGetImageMetaData.mockResolvedValue({ ImageWidth: 800, ImageHeight: 600 });
    mockCompress.mockResolvedValue(compressedUri.replace('file:///', 'file:/'));
    mockContext.resize.mockReturnValue(mockContext);
    mockContext.renderAsync.mockResolvedValue(mockImage);
    mockImage.saveAsync.mockResolvedValue({ uri: resizedUri, width: 800, height: 600 });
  });

  test('returns the file of the compressor', async () => {
    expect(await images.compressPhoto(sourceUri, options)).toEqual({ uri: compressedUri, width: 800, height: 600 });
  });

  test('does not let the compressor enlarge a small image', async () => {
    await images.compressPhoto(sourceUri, options);

    expect(mockCompress.mock.lastCall?.[1]).toMatchObject({
      maxWidth: 800,
      maxHeight: 800,
      quality: 0.85,
      output: 'jpg',
    });
  });

  test.each([
    { name: 'the source', result: sourceUri },
    { name: 'an empty path', result: '' },
  ])('encodes a new file with the time and position when the compressor returns $name', async ({ result }) => {
    mockCompress.mockResolvedValue(result);

    const { uri } = await images.compressPhoto(sourceUri, options);

    expect(uri).toBe(resizedUri);
    expect(await readMetadata(await files.readBytes(uri))).toMatchObject(METADATA);
  });

  test.each([
    { lat: 48.8925, lng: 2.2364 },
    { lat: 43.0735, lng: -89.3838 },
    { lat: -33.8568, lng: 151.2153 },
    { lat: -34.611, lng: -58.363 },
  ])('the embedded position $lat, $lng keeps its signs', async ({ lat, lng }) => {
    await embedMetadata(files, sourceUri, { time: null, position: { ...NO_POSITION, lat, lng } });

    const { position } = await readMetadata(await files.readBytes(sourceUri));

    expect(position).toMatchObject({ lat: expect.closeTo(lat, 5), lng: expect.closeTo(lng, 5) });
  });

  test('replaces a compressed file that lost its EXIF data', async () => {
    await files.writeBytes(compressedUri, await createJpeg());

    expect(await images.compressPhoto(sourceUri, options)).toMatchObject({ uri: resizedUri });
  });

  test('replaces a compressed file that has a stale orientation', async () => {
    await files.writeBytes(
      compressedUri,
      await sharp(Buffer.from(await files.readBytes(sourceUri)))
        .withMetadata({ orientation: 6 })
        .toBuffer(),
    );

    expect(await images.compressPhoto(sourceUri, options)).toMatchObject({ uri: resizedUri });
  });

  test('does not let the compressor rotate a file that is not a JPEG', async () => {
    await files.writeBytes(
      sourceUri,
      await sharp(await createJpeg())
        .withMetadata({ orientation: 6 })
        .webp()
        .toBuffer(),
    );

    await images.compressPhoto(sourceUri, options);

    expect(mockCompress).not.toHaveBeenCalled();
  });

  test('does not run the compressor on a file of unknown size', async () => {
    mockGetImageMetaData.mockResolvedValue({ ImageWidth: 0, ImageHeight: 0 });

    await images.compressPhoto(sourceUri, options);

    expect(mockCompress).not.toHaveBeenCalled();
  });

  test('does not run the compressor on a full disk', async () => {
    jest.spyOn(files, 'getFreeByteCount').mockResolvedValue(1e6);

    await images.compressPhoto(sourceUri, options);

    expect(mockCompress).not.toHaveBeenCalled();
  });

  test('resizes by the long edge', async () => {
    await images.resizeImage(sourceUri, { maxLongEdge: 400, quality: 0.8 });

    expect(mockContext.resize).toHaveBeenCalledWith({ width: 400 });
  });

  test('releases the context when decoding fails', async () => {
    mockContext.renderAsync.mockRejectedValue(new Error('Loading bitmap failed'));

    await expect(images.resizeImage(sourceUri, options)).rejects.toThrow('Loading bitmap failed');
    expect(mockContext.release).toHaveBeenCalledTimes(1);
  });
});

describe('photo library', () => {
  const launchPicker = jest.mocked(launchImageLibraryAsync);
  beforeEach(() => launchPicker.mockResolvedValue({ canceled: true, assets: null }));

  test('returns no file when the user cancels', async () => {
    expect(await nativePhotoLibraryService.pickPhotos({ allowsMultiple: true })).toEqual([]);
  });

  test('returns the unconverted files', async () => {
    launchPicker.mockResolvedValue({ canceled: false, assets: [{ uri: 'file:///a.heic', width: 4, height: 3 }] });

    expect(await nativePhotoLibraryService.pickPhotos({ allowsMultiple: true })).toEqual(['file:///a.heic']);
    expect(launchPicker.mock.lastCall?.[0]).toMatchObject({ quality: 1, preferredAssetRepresentationMode: 'current' });
  });

  test.each([
    { answer: 'granted', legacy: Platform.OS === 'android' },
    { answer: 'denied', legacy: false },
  ] as const)('passes legacy $legacy when the media location permission is $answer', async ({ answer, legacy }) => {
    jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue(answer);

    await nativePhotoLibraryService.pickPhotos({ allowsMultiple: true, keepsPosition: true });

    expect(launchPicker.mock.lastCall?.[0]).toMatchObject({ legacy });
  });
});
