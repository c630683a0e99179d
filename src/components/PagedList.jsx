import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../context/ThemeContext';
import { usePullToRefresh } from '../hooks/usePullToRefresh';
import { Button } from './Button';
import { QueryView } from './QueryView';
import { ScrollScreen } from './ScrollScreen';
import { ThemedRefreshControl } from './ThemedRefreshControl';

function ItemSeparator() {
  const { tw } = useTheme();
  return <View style={tw`h-3`} />;
}

function NextPageFooter({ query }) {
  const { tw, colors } = useTheme();
  if (!query.hasNextPage) {
    return null;
  }
  return (
    <View style={tw`min-h-16 items-center justify-center`}>
      {query.isError ? (
        <Button
          label="Load more"
          variant="link"
          onPress={() => query.fetchNextPage()}
        />
      ) : (
        <ActivityIndicator aria-label="Loading more" color={colors.primary} />
      )}
    </View>
  );
}

function LoadedList({ query, pages, empty, ...listProps }) {
  const { tw } = useTheme();
  const insets = useSafeAreaInsets();
  const pullToRefresh = usePullToRefresh(query.refetch);
  const items = useMemo(() => pages.flatMap(page => page.items), [pages]);

  async function handleEndReached() {
    if (!query.hasNextPage || query.isError || query.isFetchingNextPage) {
      return;
    }
    // RTK Query ignores fetchNextPage during a refetch; refetch() then joins the running request.
    if (query.isFetching) {
      await query.refetch();
    }
    query.fetchNextPage();
  }

  if (items.length === 0) {
    return <ScrollScreen {...pullToRefresh}>{empty}</ScrollScreen>;
  }
  return (
    <FlashList
      data={items}
      keyExtractor={item => item.id}
      ItemSeparatorComponent={ItemSeparator}
      ListFooterComponent={<NextPageFooter query={query} />}
      onEndReached={handleEndReached}
      onEndReachedThreshold={1}
      // New items are prepended, and must appear instead of staying above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={tw.style('p-4', {
        paddingBottom: insets.bottom + 16,
      })}
      refreshControl={<ThemedRefreshControl {...pullToRefresh} />}
      {...listProps}
    />
  );
}

/**
 * A virtualised list of an infinite query, with all the states of QueryView.
 * Other props, such as `renderItem`, go to FlashList. Items are keyed by `id`.
 * @param {object} props
 * @param {object} props.query The result of an infinite query hook built with `buildPagedQuery`.
 * @param {import('react').ReactNode} props.empty Rendered when there are no items.
 * @param {import('react').ReactNode} [props.skeleton]
 */
export function PagedList({ query, skeleton, ...listProps }) {
  return (
    <QueryView query={query} skeleton={skeleton}>
      {({ pages }) => (
        // The key resets the scroll position when a filter changes.
        <LoadedList
          key={JSON.stringify(query.originalArgs)}
          query={query}
          pages={pages}
          {...listProps}
        />
      )}
    </QueryView>
  );
}
