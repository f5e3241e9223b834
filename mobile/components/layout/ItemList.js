import { FlashList } from '@shopify/flash-list';
import { NextPageStatus } from '../feedback/NextPageStatus.js';

// By default the list holds its first row in place, which hides a new row above it.
const SCROLL_ANCHORING = { disabled: true };

/** A `FlashList`. With `pagedQuery`, a `usePagedQuery` result, it loads the next page at its end. */
export function ItemList({ pagedQuery, ...listProps }) {
  return (
    <FlashList
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      ListFooterComponent={pagedQuery && <NextPageStatus query={pagedQuery} />}
      // Each new `data` array fires this again, which would repeat a failed request without end.
      onEndReached={pagedQuery?.isError ? undefined : pagedQuery?.loadMore}
      {...listProps}
    />
  );
}
