import Search from 'lucide-react-native/icons/search';
import { useSearchOrdersInfiniteQuery } from '../../api/searchApi';
import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { OrderCard } from '../../components/OrderCard';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollScreen } from '../../components/ScrollScreen';
import { SearchField } from '../../components/SearchField';
import { MatchedAnimals } from './MatchedAnimals';
import { SearchResults } from './SearchResults';
import { MIN_TERM_LENGTH, useSearch } from './useSearch';

export function LabSearchScreen({ navigation }) {
  const search = useSearch();

  function renderOrder({ item: order }) {
    return (
      <OrderCard
        order={order}
        onPress={() => navigation.navigate('LabOrder', { orderId: order.id })}
      >
        <AppText variant="caption" tone="muted">
          {order.businessName}
        </AppText>
        <MatchedAnimals animalRefs={order.matchedAnimalRefs} />
      </OrderCard>
    );
  }

  return (
    <Screen>
      <ScreenHeader title="Search">
        <SearchField
          autoFocus
          label="Search orders"
          placeholder="Code, customer, farm or animal"
          {...search.fieldProps}
        />
      </ScreenHeader>
      {search.term ? (
        <SearchResults
          useSearchQuery={useSearchOrdersInfiniteQuery}
          search={search}
          itemName="orders"
          renderItem={renderOrder}
        />
      ) : (
        <ScrollScreen>
          <EmptyState
            icon={Search}
            title="Find any order"
            message={`Type at least ${MIN_TERM_LENGTH} characters of an order or sample code, a business, a farm or an animal ID.`}
          />
        </ScrollScreen>
      )}
    </Screen>
  );
}
