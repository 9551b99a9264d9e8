import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';

// A new sort or search starts from the top, and does not chase the row that was there.
const NO_ANCHOR = { disabled: true };
// Rows out of view are redrawn at each keystroke too, so at the top there is only one.
const DRAW_AHEAD = { atTop: 20, scrolled: 250 };
// The default lays out the first screenful two rows at a time.
const FIRST_DRAW = { initialDrawBatchSize: 12 };

/** Draws only the `items` that are in or near view. */
export function RowWindow({ items, header, footer, empty, ...props }) {
  const [isAtTop, setAtTop] = useState(true);
  return (
    <FlashList
      data={items}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ListEmptyComponent={empty}
      drawDistance={isAtTop ? DRAW_AHEAD.atTop : DRAW_AHEAD.scrolled}
      onScroll={event => setAtTop(event.nativeEvent.contentOffset.y <= 0)}
      overrideProps={FIRST_DRAW}
      maintainVisibleContentPosition={NO_ANCHOR}
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}
