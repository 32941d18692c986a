import { expect, test } from 'vitest';
import { getCapturePosition } from './capture-position';

const READINGS = { fix: { lat: 51.5, lng: 0, accuracyM: 4, time: 1000 }, heading: 42 };

test('uses a fix that is 15 s old', () => {
  expect(getCapturePosition(READINGS, 16_000)).toEqual({ lat: 51.5, lng: 0, accuracy_m: 4, heading: 42 });
});

test('an older fix is no fix', () => {
  expect(getCapturePosition(READINGS, 16_001)).toMatchObject({ lat: null, lng: null, accuracy_m: null });
});
