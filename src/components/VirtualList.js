import { FlashList } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { Keyboard } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SCREEN_MARGIN, SPACING } from '../constants/theme';

// FlashList otherwise follows a visible row when the data is sorted or gains a first row.
const NO_SCROLL_ANCHORING = { disabled: true };

/** A list that mounts only the rows near the viewport. A new `resetKey` scrolls it to the top. */
export default function VirtualList({ resetKey, ...listProps }) {
  const listRef = useRef(null);
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.lg;

  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [resetKey]);

  return (
    <FlashList
      ref={listRef}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      onScrollBeginDrag={Keyboard.dismiss}
      contentContainerStyle={{ paddingHorizontal: SCREEN_MARGIN, paddingBottom }}
      {...listProps}
    />
  );
}
