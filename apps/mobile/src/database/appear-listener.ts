import type { NativeStackNavigationProp } from 'expo-router';

export type ScreenNavigation = NativeStackNavigationProp<Record<string, object | undefined>>;

/**
 * Calls `listener` when the screen gains focus, and when it or a navigator around it starts a transition: an iOS
 * back swipe uncovers a screen before it has focus. Returns the function that removes the listener.
 */
export function addAppearListener(navigation: ScreenNavigation, listener: () => void): () => void {
  const removers = [navigation.addListener('focus', listener)];
  for (let ancestor: ScreenNavigation | undefined = navigation; ancestor; ancestor = ancestor.getParent())
    removers.push(ancestor.addListener('transitionStart', listener));
  return () => {
    for (const removeListener of removers) removeListener();
  };
}
