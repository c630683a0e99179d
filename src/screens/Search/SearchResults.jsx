import CloudOff from 'lucide-react-native/icons/cloud-off';
import SearchX from 'lucide-react-native/icons/search-x';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { ScrollScreen } from '../../components/ScrollScreen';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';

/**
 * @param {object} props
 * @param {Function} props.useSearchQuery A hook of searchApi.
 * @param {object} props.search A `useSearch` result that has a `term`.
 * @param {string} props.itemName Plural, such as "orders".
 * @param {object} [props.filters] Further query parameters.
 * @param {() => void} [props.onClearFilters]
 * @param {Function} props.renderItem
 */
export function SearchResults({
  useSearchQuery,
  search,
  itemName,
  filters = {},
  onClearFilters,
  renderItem,
}) {
  const query = useSearchQuery({ ...filters, search: search.term });
  const isOffline = useIsOffline();
  useRefetchOnFocus(query.refetch);

  const isFiltered = Object.values(filters).some(Boolean);
  const clearSearchAction = {
    label: 'Clear search',
    variant: 'secondary',
    onPress: search.clearText,
  };
  const clearFiltersAction = {
    label: `Search all ${itemName}`,
    variant: 'secondary',
    onPress: onClearFilters,
  };

  if (isOffline && !query.currentData) {
    return (
      <ScrollScreen role="alert">
        <EmptyState
          icon={CloudOff}
          title="Search needs a connection"
          message="Your search will run as soon as you are back online."
          action={clearSearchAction}
        />
      </ScrollScreen>
    );
  }
  return (
    <PagedList
      query={query}
      renderItem={renderItem}
      empty={
        <EmptyState
          icon={SearchX}
          title={`No ${itemName} match “${search.term}”`}
          message={
            isFiltered
              ? 'A filter may be hiding what you are looking for.'
              : 'Try part of a code, a farm name or the last digits of an animal ID.'
          }
          action={isFiltered ? clearFiltersAction : clearSearchAction}
        />
      }
    />
  );
}
