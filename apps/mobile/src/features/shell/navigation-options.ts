import type { NativeStackNavigationOptions } from 'expo-router';

/** Forms and tools. They stay cards, because a native modal would cover the toast. */
const SLIDE_UP_ROUTE_NAMES = [
  'new-project',
  'camera',
  'markup/[photoId]',
  'measure',
  'reinspect',
  'new-report',
  'new-link',
];

export function getStackOptions({ route }: { route: { name: string } }): NativeStackNavigationOptions {
  // From iOS 26 the back swipe starts anywhere by default, and competes with maps, the photo pager and the slider.
  if (!SLIDE_UP_ROUTE_NAMES.includes(route.name)) return { headerShown: false, fullScreenGestureEnabled: false };
  return { headerShown: false, animation: 'slide_from_bottom', animationDuration: 250, gestureEnabled: false };
}
