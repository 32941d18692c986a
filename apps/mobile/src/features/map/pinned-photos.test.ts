import { expect, test } from 'vitest';
import { buildIssue, buildIssuePhoto, buildPhoto } from '../../../../../test/support/content-builders';
import { omitPinnedPhotos } from './pinned-photos';

test('keeps an icon for every photo except one that is linked to a pin at its position', () => {
  const issue = buildIssue();
  const [pinnedPhoto, distantPhoto, unlinkedPhoto] = [
    buildPhoto(),
    buildPhoto({ lat: issue.lat + 0.001 }),
    buildPhoto(),
  ];
  const issuePhotos = [buildIssuePhoto(issue, pinnedPhoto), buildIssuePhoto(issue, distantPhoto)];

  const photos = omitPinnedPhotos({ issues: [issue], photos: [pinnedPhoto, distantPhoto, unlinkedPhoto], issuePhotos });

  expect(photos).toEqual([distantPhoto, unlinkedPhoto]);
});
