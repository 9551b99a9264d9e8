import { createContext, useCallback, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { focusedInput } from './focus';
import { useTextScale } from './textScale';
import { space } from './tokens';

// Room for a field's label above it, and its error or suggestions beneath.
const ABOVE = 40;
const BELOW = 60;

const styles = StyleSheet.create({
  content: {
    padding: space.md,
    paddingTop: space.xs,
    paddingBottom: 88,
    gap: space.md,
  },
});

export const RevealContext = createContext(null);

/** A screen's scrolling body. It keeps the focused field in view as the keyboard takes room. */
export function Page({ children }) {
  const scroller = useRef(null);
  const content = useRef(null);
  const scale = useTextScale();
  const view = useRef({ top: 0, height: 0 });

  const revealFocused = useCallback(() => {
    const field = focusedInput();
    field?.measureLayout?.(
      content.current,
      (x, y, width, height) => {
        const { top, height: room } = view.current;
        const least = y + height + BELOW * scale - room;
        const target = Math.max(
          0,
          Math.min(y - ABOVE * scale, Math.max(top, least)),
        );
        if (room && target !== top) scroller.current?.scrollTo({ y: target });
      },
      // The field is elsewhere, such as in a sheet.
      () => {},
    );
  }, [scale]);

  return (
    <ScrollView
      ref={scroller}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={32}
      onScroll={event => {
        view.current.top = event.nativeEvent.contentOffset.y;
      }}
      onLayout={event => {
        const { height } = event.nativeEvent.layout;
        const shrank = height < view.current.height;
        view.current.height = height;
        if (shrank) revealFocused();
      }}
    >
      <View ref={content} collapsable={false} style={styles.content}>
        <RevealContext value={revealFocused}>{children}</RevealContext>
      </View>
    </ScrollView>
  );
}
