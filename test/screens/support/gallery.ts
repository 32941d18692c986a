import type { Photo } from '@site-inspection/domain/records/photo';
import { fireEvent } from '@testing-library/react-native';
import { createPhase, createUploadedPhoto } from '../../support/record-factories';
import { findControl, pressControl } from './interactions';
import type { TestSite } from './server';

/** "Fender" is in Survey on 3 March 2025, and "Quay wall" in Demolition two days later. */
export async function createTwoPhotos({
  owner,
  project,
  phase,
}: TestSite): Promise<{ fender: Photo; quayWall: Photo }> {
  const survey = await createPhase(owner, project, 'Survey', 1);
  return {
    fender: await createUploadedPhoto(owner, project, {
      caption: 'Fender',
      phase_id: survey.id,
      taken_at: Date.parse('2025-03-03T10:00Z'),
    }),
    quayWall: await createUploadedPhoto(owner, project, {
      caption: 'Quay wall',
      phase_id: phase.id,
      taken_at: Date.parse('2025-03-05T10:00Z'),
    }),
  };
}

export async function selectAllPhotos(): Promise<void> {
  fireEvent(await findControl(/^Photo, Fender/), 'longPress');
  await pressControl('Select all');
}

export async function deleteQuayWall(): Promise<void> {
  await pressControl(/^Photo, Quay wall/);
  await pressControl('Delete');
  await pressControl('Delete photo');
}
