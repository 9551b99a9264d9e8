import { useDeferredValue, useLayoutEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { RowWindow } from './RowWindow';
import { space } from './tokens';

// The end clears a toast.
const styles = StyleSheet.create({
  content: { paddingHorizontal: space.md, paddingBottom: 72 },
});
// The list estimates a place for every row, which can wait until the first are drawn.
const OPENING_ROWS = 30;

/**
 * A screen's scrolling body for any number of rows. `header`, `footer` and `empty` are
 * elements. It opens on its `openingRows`, and the rest follow a frame later. A new
 * `subject` takes it back to the top.
 */
export function List({ items, openingRows = OPENING_ROWS, subject, ...props }) {
  const isWhole = useDeferredValue(true, items.length <= openingRows);
  const rows = useRef(null);
  const shown = useRef(subject);
  useLayoutEffect(() => {
    if (shown.current !== subject)
      rows.current.scrollToTop({ animated: false });
    shown.current = subject;
  }, [subject]);
  return (
    <RowWindow
      ref={rows}
      items={isWhole ? items : items.slice(0, openingRows)}
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}
