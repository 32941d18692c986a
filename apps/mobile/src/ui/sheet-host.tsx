import { useIsFocused } from 'expo-router';
import { createContext, type ReactNode, use, useId, useLayoutEffect, useState } from 'react';
import { Keyboard, Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { createStore, type StoreApi, useStore } from 'zustand';
import { startSheetExit } from './sheet-exit';

/** Long enough for iOS to dismiss a Modal that has no animation. */
const DISMISS_DELAY_MS = 100;

interface Layer {
  children: ReactNode;
  /** Android's back button. */
  onRequestClose: () => void;
}

type LayerStore = StoreApi<Record<string, Layer>>;

const LayerStoreContext = createContext<LayerStore | null>(null);

/** Call this for an action that follows closing a sheet and presents something: iOS ignores it until then. */
export function runAfterSheetCloses(runAction: () => void): void {
  setTimeout(runAction, DISMISS_DELAY_MS);
}

/**
 * Presents a Modal. A host inside another host shares that Modal, because iOS cannot reliably stack two. Its
 * `children` then render one commit late, so a text field among them must hold its own state.
 */
export function SheetHost(layer: Layer): ReactNode {
  const parentStore = use(LayerStoreContext);
  return parentStore ? <NestedLayer store={parentStore} {...layer} /> : <RootLayer {...layer} />;
}

function RootLayer({ children, onRequestClose }: Layer): ReactNode {
  const [store] = useState(() => createStore<Record<string, Layer>>(() => ({})));
  // A Modal covers every screen, so it is hidden while a link or a plan limit opens another one.
  const isFocused = useIsFocused();
  useLayoutEffect(() => (isFocused ? startSheetExit : undefined), [isFocused]);
  const layers: [string, Layer][] = [['root', { children, onRequestClose }], ...Object.entries(useStore(store))];
  return (
    <Modal
      visible={isFocused}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="none"
      onRequestClose={layers.at(-1)?.[1].onRequestClose}
    >
      <LayerStoreContext value={store}>
        <GestureHandlerRootView style={styles.layer}>
          {layers.map(([id, layer], index) => {
            const isCovered = index < layers.length - 1;
            return (
              <View
                key={id}
                collapsable={false}
                aria-hidden={isCovered}
                style={isCovered ? styles.hidden : styles.layer}
              >
                {layer.children}
              </View>
            );
          })}
        </GestureHandlerRootView>
      </LayerStoreContext>
    </Modal>
  );
}

function NestedLayer({ store, children, onRequestClose }: Layer & { store: LayerStore }): ReactNode {
  const id = useId();
  // A field of the covered layer would keep its focus.
  useLayoutEffect(() => Keyboard.dismiss(), []);
  useLayoutEffect(() => store.setState({ [id]: { children, onRequestClose } }), [store, id, children, onRequestClose]);
  useLayoutEffect(() => () => store.setState(({ [id]: _layer, ...otherLayers }) => otherLayers, true), [store, id]);
  return null;
}

const styles = StyleSheet.create({
  layer: { flex: 1 },
  // With `display: 'none'`, iOS would create the views again, and an `autoFocus` field would reopen the keyboard.
  hidden: { ...StyleSheet.absoluteFill, opacity: 0, pointerEvents: 'none' },
});
