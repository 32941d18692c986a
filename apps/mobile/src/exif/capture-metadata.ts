import type { Photo } from '@site-inspection/domain/records/photo';

export type CaptureTime = Pick<Photo, 'taken_at' | 'utc_offset_minutes'>;
export type CapturePosition = Pick<Photo, 'lat' | 'lng' | 'accuracy_m' | 'heading'>;

/** What a photo's record and its file both store. */
export interface CaptureMetadata {
  time: CaptureTime;
  position: CapturePosition;
}

export const NO_POSITION: CapturePosition = { lat: null, lng: null, accuracy_m: null, heading: null };
