import type { Page } from '@kursiva/core/contract/fields';
import { useIsFocused } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { createContext, use, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { Freeze } from 'react-freeze';
import { Platform, StyleSheet, View } from 'react-native';
import type { PagedRead } from '@/api/usePagedRead';
import { EmptyState, Skeleton, Stack, type EmptyStateProps } from '@/components';
import { space } from '@/constants/theme';
import { LIST_KEYBOARD_PROPS, SCROLL_VIEW_TAB_INDEX } from '@/platform/keyboard';
import { Loaded } from './Loaded';

/** True inside a navigator whose unfocused screens keep their layout in a browser. */
export const KeepsLayoutContext = createContext(false);

interface PagedListProps<Item> {
  read: PagedRead<Page<Item>>;
  /** Rows are recycled, so they keep no state of their own. */
  renderItem: (item: Item, index: number) => ReactElement;
  keyOf: (item: Item) => string;
  /** Scrolls with the list, and stays while it loads or is empty. */
  header?: ReactNode;
  empty: EmptyStateProps;
}

/** A long list with all its states. It fills a `<Screen scroll={false} flush>`. */
export function PagedList<Item>({ read, renderItem, keyOf, header, empty }: PagedListProps<Item>) {
  const isFocused = useIsFocused();
  const keepsLayout = use(KeepsLayoutContext);
  // Under `display: none` every row measures 0, so the list would render all rows and lose its offset.
  const frozen = Platform.OS === 'web' && !isFocused && !keepsLayout;
  const list = useRef<FlashListRef<Item>>(null);
  useEffect(() => {
    list.current?.scrollToTop({ animated: false });
  }, [read.listKey]);

  return (
    <Freeze freeze={frozen}>
      <FlashList
        ref={list}
        data={read.data?.items}
        keyExtractor={keyOf}
        renderItem={({ item, index }) => <View style={styles.row}>{renderItem(item, index)}</View>}
        ListHeaderComponent={header ? <Stack style={styles.row}>{header}</Stack> : null}
        ListEmptyComponent={
          <View style={styles.row}>
            <Loaded read={read}>{() => <EmptyState {...empty} />}</Loaded>
          </View>
        }
        ListFooterComponent={
          <View style={styles.row}>{read.loadingMore && <Skeleton rows={1} />}</View>
        }
        onEndReached={read.loadMore}
        onEndReachedThreshold={1.5}
        onRefresh={read.refresh}
        refreshing={read.refreshing}
        maintainVisibleContentPosition={{ disabled: true }}
        tabIndex={SCROLL_VIEW_TAB_INDEX}
        {...LIST_KEYBOARD_PROPS}
      />
    </Freeze>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.gutter, paddingBottom: space.gap },
});
