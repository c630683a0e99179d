import SearchX from 'lucide-react-native/icons/search-x';
import { useListOrdersInfiniteQuery } from '../../api/ordersApi';
import { useSearchOrdersInfiniteQuery } from '../../api/searchApi';
import { EmptyState } from '../../components/EmptyState';
import { OrderCard } from '../../components/OrderCard';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';
import { useFarmFilter } from '../../hooks/useFarmFilter';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { ALL_FARMS_SCOPE, isScopeFiltered } from '../../store/farmScopeSlice';
import { MatchedAnimals } from '../Search/MatchedAnimals';
import { SearchBar } from '../Search/SearchBar';
import { SearchResults } from '../Search/SearchResults';
import { useSearch } from '../Search/useSearch';
import { NewOrderButton } from './NewOrderButton';
import { NoOrdersState } from './NoOrdersState';
import { OfflineOrderNote } from './OfflineOrderNote';
import { StatusFilter } from './StatusFilter';
import { useHasNoFarms } from './useHasNoFarms';

/** The status filter is the route's param `status`, so that Home can set it. */
export function OrdersScreen({ navigation, route }) {
  const { status = null } = route.params ?? {};
  const [scope, setScope] = useFarmFilter();
  const search = useSearch();
  const query = useListOrdersInfiniteQuery({ status, ...scope });
  const hasNoFarms = useHasNoFarms();
  useRefetchOnFocus(query.refetch);

  function clearFilters() {
    navigation.setParams({ status: null });
    setScope(ALL_FARMS_SCOPE);
  }

  function renderOrder({ item: order }) {
    return (
      <OrderCard
        order={order}
        onPress={() =>
          navigation.navigate('OrderDetail', { orderId: order.id })
        }
      >
        <MatchedAnimals animalRefs={order.matchedAnimalRefs} />
      </OrderCard>
    );
  }

  const empty =
    status || isScopeFiltered(scope) ? (
      <EmptyState
        icon={SearchX}
        title="No matching orders"
        message="Try another status or farm."
        action={{
          label: 'Show all orders',
          variant: 'secondary',
          onPress: clearFilters,
        }}
      />
    ) : (
      <NoOrdersState hasNoFarms={hasNoFarms} />
    );

  return (
    <Screen>
      <TabHeader
        title="Orders"
        right={!hasNoFarms && <NewOrderButton size="small" />}
      >
        {!hasNoFarms && (
          <>
            <OfflineOrderNote />
            <SearchBar
              label="Search orders"
              search={search}
              scope={scope}
              onChangeScope={setScope}
            />
            <StatusFilter
              status={status}
              onChange={value => navigation.setParams({ status: value })}
            />
          </>
        )}
      </TabHeader>
      {search.term ? (
        <SearchResults
          useSearchQuery={useSearchOrdersInfiniteQuery}
          search={search}
          itemName="orders"
          filters={{ status, ...scope }}
          onClearFilters={clearFilters}
          renderItem={renderOrder}
        />
      ) : (
        <PagedList query={query} empty={empty} renderItem={renderOrder} />
      )}
    </Screen>
  );
}
