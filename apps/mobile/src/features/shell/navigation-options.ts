import type { NativeStackNavigationOptions } from 'expo-router';
import { getFocusedRouteNameFromRoute } from 'expo-router/react-navigation';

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
  if (SLIDE_UP_ROUTE_NAMES.includes(route.name)) {
    return { headerShown: false, animation: 'slide_from_bottom', animationDuration: 250, gestureEnabled: false };
  }
  return {
    headerShown: false,
    // From iOS 26 the back swipe starts anywhere by default, and competes with maps, the photo pager and the slider.
    fullScreenGestureEnabled: false,
    // An iOS stack accepts the back swipe that its nested stack refuses, which would close the whole project.
    gestureEnabled: !SLIDE_UP_ROUTE_NAMES.includes(getFocusedRouteNameFromRoute(route) ?? ''),
  };
}
