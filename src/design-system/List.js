import { FlashList } from '@shopify/flash-list';
import { StyleSheet } from 'react-native';
import { space } from './tokens';

// The end clears a toast.
const styles = StyleSheet.create({
  content: { paddingHorizontal: space.md, paddingBottom: 72 },
});
// A new sort or search starts from the top, and does not chase the row that was there.
const NO_ANCHOR = { disabled: true };

/** A screen's scrolling body for any number of rows. `header`, `footer` and `empty` are elements. */
export function List({ items, header, footer, empty, ...props }) {
  return (
    <FlashList
      data={items}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ListEmptyComponent={empty}
      maintainVisibleContentPosition={NO_ANCHOR}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}
