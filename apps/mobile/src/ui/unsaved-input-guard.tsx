import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { type ReactNode, useRef, useState } from 'react';
import { DiscardSheet } from './sheet';

interface UnsavedInputGuard {
  /** Render this in the screen. */
  discardSheet: ReactNode;
  /** Call this after saving, before navigating away. */
  allowLeaving: () => void;
}

/** Asks before the screen is left by its close button, a back swipe or Android's back button. */
export function useUnsavedInputGuard(hasUnsavedInput: boolean): UnsavedInputGuard {
  const navigation = useNavigation();
  const isLeavingAllowed = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedInput, ({ data }) => {
    if (isLeavingAllowed.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  function discardInput(action: NavigationAction): void {
    setBlockedAction(null);
    navigation.dispatch(action);
  }

  return {
    discardSheet: blockedAction && (
      <DiscardSheet onDiscard={() => discardInput(blockedAction)} onClose={() => setBlockedAction(null)} />
    ),
    allowLeaving() {
      isLeavingAllowed.current = true;
    },
  };
}
