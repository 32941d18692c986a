import type { PhotoLibraryService } from '@site-inspection/mobile/src/services/photo-library';
import { writeCacheFile } from './files';

/** The browser's file dialog. */
export const previewPhotoLibraryService: PhotoLibraryService = {
  async pickPhotos({ allowsMultiple }) {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept: 'image/*',
      multiple: allowsMultiple,
    });
    await new Promise((resolve) => {
      input.onchange = resolve;
      input.oncancel = resolve;
      input.click();
    });
    return Promise.all(
      Array.from(input.files ?? [], (file) => writeCacheFile(file, file.name.split('.').at(-1) ?? 'jpg')),
    );
  },
};
