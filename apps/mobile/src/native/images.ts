import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { getImageMetaData, Image as Compressor } from 'react-native-compressor';
import type { ImageService } from '../services/images';

export const nativeImageService: ImageService = {
  async compressPhoto(sourceUri, options) {
    const source = await getImageMetaData(sourceUri);
    // Manual mode enlarges an image that is smaller than the limit.
    const longEdge = Math.min(options.maxLongEdge, Math.max(source.ImageWidth, source.ImageHeight));
    const uri = await Compressor.compress(sourceUri, {
      compressionMethod: 'manual',
      maxWidth: longEdge,
      maxHeight: longEdge,
      quality: options.quality,
      output: 'jpg',
    });
    const { ImageWidth: width, ImageHeight: height } = await getImageMetaData(uri);
    return { uri, width, height };
  },

  async resizeImage(sourceUri, { maxLongEdge, quality, format }) {
    const context = ImageManipulator.manipulate(sourceUri);
    const source = await context.renderAsync();
    const scale = Math.min(1, maxLongEdge / Math.max(source.width, source.height));
    const resized = await context.resize({ width: Math.round(source.width * scale) }).renderAsync();
    try {
      return await resized.saveAsync({
        compress: quality,
        format: format === 'png' ? SaveFormat.PNG : SaveFormat.JPEG,
      });
    } finally {
      // Garbage collection would free these bitmaps too late for a report of 300 photos.
      for (const object of [resized, source, context]) object.release();
    }
  },
};
