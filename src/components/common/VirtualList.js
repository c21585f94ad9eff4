import { FlashList } from '@shopify/flash-list';
import { SPACING } from '../../theme/metrics';

const CONTENT_STYLE = { paddingHorizontal: SPACING.screen, paddingBottom: 24 };

// A row added at the top must come into view instead of keeping the rows below in place.
const NO_SCROLL_ANCHOR = { disabled: true };

const getItemId = item => item.id;

/** A FlashList with the screen padding. Items need an `id`, or pass keyExtractor. */
export function VirtualList(listProps) {
  return (
    <FlashList
      keyExtractor={getItemId}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
      contentContainerStyle={CONTENT_STYLE}
      {...listProps}
    />
  );
}
