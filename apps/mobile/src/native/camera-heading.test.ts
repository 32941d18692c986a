import { convertToRadians } from '@site-inspection/domain/geodesy';
import { expect, test } from 'vitest';
import { computeCameraHeading } from './camera-heading';

test.each([
  { pose: 'upright', yaw: -90, pitch: 90, roll: 0 },
  { pose: 'upright, with the rotation split between yaw and roll', yaw: -30, pitch: 90, roll: -60 },
  { pose: 'tilted down', yaw: -90, pitch: 45, roll: 0 },
  { pose: 'tilted up', yaw: 90, pitch: 45, roll: 180 },
  { pose: 'in landscape with its top edge to the left', yaw: 0, pitch: 0, roll: -90 },
  { pose: 'in landscape with its top edge to the right', yaw: 180, pitch: 0, roll: 90 },
  { pose: 'pointed at the floor', yaw: -90, pitch: -5, roll: 5 },
  { pose: 'pointed at the ceiling', yaw: 90, pitch: 5, roll: 175 },
])('a user who faces east with the phone $pose has heading 90', ({ yaw, pitch, roll }) => {
  const attitude = { yaw: convertToRadians(yaw), pitch: convertToRadians(pitch), roll: convertToRadians(roll) };

  expect(computeCameraHeading(attitude)).toBeCloseTo(90);
});

test('a heading west of north is positive', () => {
  expect(computeCameraHeading({ yaw: convertToRadians(10), pitch: 1, roll: 0 })).toBeCloseTo(350);
});
