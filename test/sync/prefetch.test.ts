import { RENDITIONS } from '@site-inspection/domain/media';
import { prefetchPhotos } from '@site-inspection/mobile/src/features/photos/prefetch-photos';
import { expect, test, vi } from 'vitest';
import { createUploadedPhoto } from '../support/record-factories';
import { startSuiteServer } from '../support/suite-server';
import { createProjectWithMembers } from '../support/team-factories';
import { startPhone } from '../support/test-phone';

const server = await startSuiteServer();

test.each([
  { isAllowed: true, freeByteCount: 32e9, expected: ['thumbnail', 'preview'] },
  { isAllowed: false, freeByteCount: 32e9, expected: ['thumbnail'] },
  { isAllowed: true, freeByteCount: 100e6, expected: ['thumbnail'] },
])(
  'caches $expected when isTransferAllowed is $isAllowed and $freeByteCount bytes are free',
  async ({ isAllowed, freeByteCount, expected }) => {
    const { project, editor, viewer } = await createProjectWithMembers(server);
    const photo = await createUploadedPhoto(editor, project);
    const { client, services } = await startPhone(server, viewer);
    vi.spyOn(services.files, 'getFreeByteCount').mockResolvedValue(freeByteCount);

    await prefetchPhotos(client, [photo], { isTransferAllowed: () => isAllowed, signal: new AbortController().signal });

    expect(RENDITIONS.filter((size) => client.media.peekPhotoUri(photo, size))).toEqual(expected);
  },
);
