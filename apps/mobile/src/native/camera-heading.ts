/** The sine of 75 degrees. A steeper camera has no stable heading of its own. */
const MAX_VERTICAL_COMPONENT = 0.966;

/** Radians about the phone's z, x and y axes, in that order. At zero it lies face up with its top edge to the north. */
interface Attitude {
  yaw: number;
  pitch: number;
  roll: number;
}

/**
 * Returns the direction of the back camera in degrees clockwise from north, from 0 to below 360. For a camera that
 * points at the floor or the ceiling, it is the direction that a user who holds the phone in portrait faces.
 */
export function computeCameraHeading({ yaw, pitch, roll }: Attitude): number {
  const { sin, cos } = Math;
  // The camera's unit vector before `yaw` is applied.
  const camera = { east: -sin(roll), north: sin(pitch) * cos(roll), up: -cos(pitch) * cos(roll) };
  const isVertical = Math.abs(camera.up) > MAX_VERTICAL_COMPONENT;
  const verticalAzimuth = camera.up > 0 ? Math.PI : 0;
  const azimuth = (isVertical ? verticalAzimuth : Math.atan2(camera.east, camera.north)) - yaw;
  return ((((azimuth * 180) / Math.PI) % 360) + 360) % 360;
}
