import { FlashList } from '@shopify/flash-list';
import { useDeferredValue, useLayoutEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { ListCell } from './ListCell';
import { space } from './tokens';

// The end clears a toast.
const styles = StyleSheet.create({
  content: { paddingHorizontal: space.md, paddingBottom: 72 },
});
// A new sort or search starts from the top, and does not chase the row that was there.
const NO_ANCHOR = { disabled: true };
// Rows out of view are redrawn at each keystroke too, so at the top there is only one.
const DRAW_AHEAD = { atTop: 20, scrolled: 150 };
// The default lays out the first screenful two rows at a time.
const FIRST_DRAW = { initialDrawBatchSize: 12 };
// The list estimates a place for every row, which can wait until the first are drawn.
const OPENING_ROWS = 30;

/**
 * A screen's scrolling body for any number of rows. `header`, `footer` and `empty` are
 * elements. It opens on its `openingRows`, and the rest follow a frame later. A new
 * `subject` takes it back to the top.
 */
export function List({
  items,
  header,
  footer,
  empty,
  openingRows = OPENING_ROWS,
  subject,
  ...props
}) {
  const [isAtTop, setAtTop] = useState(true);
  const isWhole = useDeferredValue(true, items.length <= openingRows);
  const list = useRef(null);
  const shown = useRef(subject);
  useLayoutEffect(() => {
    if (shown.current !== subject)
      list.current.scrollToTop({ animated: false });
    shown.current = subject;
  }, [subject]);
  return (
    <FlashList
      ref={list}
      data={isWhole ? items : items.slice(0, openingRows)}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ListEmptyComponent={empty}
      CellRendererComponent={ListCell}
      drawDistance={isAtTop ? DRAW_AHEAD.atTop : DRAW_AHEAD.scrolled}
      onScroll={event => setAtTop(event.nativeEvent.contentOffset.y <= 0)}
      overrideProps={FIRST_DRAW}
      maintainVisibleContentPosition={NO_ANCHOR}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}
