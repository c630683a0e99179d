import SearchX from 'lucide-react-native/icons/search-x';
import { useListOrdersInfiniteQuery } from '../../api/ordersApi';
import { EmptyState } from '../../components/EmptyState';
import { FarmFilterButton } from '../../components/FarmFilterButton';
import { OrderCard } from '../../components/OrderCard';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { NewOrderButton } from './NewOrderButton';
import { NoOrdersState } from './NoOrdersState';
import { StatusFilter } from './StatusFilter';
import { useHasNoFarms } from './useHasNoFarms';

/** The filters are the route's params `status` and `farmId`, so that Home can set them. */
export function OrdersScreen({ navigation, route }) {
  const { status = null, farmId = null } = route.params ?? {};
  const query = useListOrdersInfiniteQuery({ status, farmId });
  const hasNoFarms = useHasNoFarms();
  useRefetchOnFocus(query.refetch);

  const empty =
    status || farmId ? (
      <EmptyState
        icon={SearchX}
        title="No matching orders"
        message="Try another status or farm."
        action={{
          label: 'Show all orders',
          variant: 'secondary',
          onPress: () => navigation.setParams({ status: null, farmId: null }),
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
            <FarmFilterButton
              farmId={farmId}
              onChange={value => navigation.setParams({ farmId: value })}
            />
            <StatusFilter
              status={status}
              onChange={value => navigation.setParams({ status: value })}
            />
          </>
        )}
      </TabHeader>
      <PagedList
        query={query}
        empty={empty}
        renderItem={({ item: order }) => (
          <OrderCard
            order={order}
            onPress={() =>
              navigation.navigate('OrderDetail', { orderId: order.id })
            }
          />
        )}
      />
    </Screen>
  );
}
