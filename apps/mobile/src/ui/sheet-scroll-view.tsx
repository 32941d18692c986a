import { SCREEN_MARGIN } from '@site-inspection/design/tokens';
import { type ReactNode, useRef } from 'react';
import { type LayoutChangeEvent, Platform, ScrollView, StyleSheet, TextInput, View } from 'react-native';

/** Space for the error or the hint below a field. */
const FIELD_CLEARANCE = 32;

/** The scrolling body of a sheet. It keeps the focused field visible while the keyboard makes it shorter. */
export function SheetScrollView({ children }: { children: ReactNode }): ReactNode {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const offsetRef = useRef(0);

  function scrollToFocusedField({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (!contentRef.current || layout.height === 0) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const minOffset = Math.min(top, top + height + FIELD_CLEARANCE - layout.height);
      if (minOffset > offsetRef.current) scrollRef.current?.scrollTo({ y: minOffset, animated: false });
    });
  }

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      // Android's ScrollView does this by itself.
      onLayout={Platform.OS === 'ios' ? scrollToFocusedField : undefined}
      onScroll={({ nativeEvent }) => (offsetRef.current = nativeEvent.contentOffset.y)}
    >
      <View ref={contentRef} style={styles.content}>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: 16, paddingHorizontal: SCREEN_MARGIN, paddingTop: 4, paddingBottom: 8 },
});
