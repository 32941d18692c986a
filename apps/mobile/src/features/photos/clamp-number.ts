/** Runs on both threads, and unlike Reanimated's `clamp`, can be imported without React Native. */
export function clampNumber(value: number, min: number, max: number): number {
  'worklet';
  return Math.max(min, Math.min(max, value));
}
