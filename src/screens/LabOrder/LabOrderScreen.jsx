import { FlashList } from '@shopify/flash-list';
import { useGetLabOrderQuery } from '../../api/labOrdersApi';
import { Card } from '../../components/Card';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ThemedRefreshControl } from '../../components/ThemedRefreshControl';
import { useTheme } from '../../context/ThemeContext';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { LabOrderActions } from './LabOrderActions';
import { LabOrderMenu } from './LabOrderMenu';
import { LabOrderSummary } from './LabOrderSummary';
import { LabSampleRow } from './LabSampleRow';

/** Route params: `{ orderId }`. */
export function LabOrderScreen({ navigation, route }) {
  const { tw } = useTheme();
  const { orderId } = route.params;
  const query = useGetLabOrderQuery(orderId);
  const pullToRefresh = usePullToRefresh(query.refetch);

  function renderSample({ item: sample }) {
    return (
      <Card style={tw`mb-2 py-0`}>
        <LabSampleRow
          sample={sample}
          onPress={() =>
            navigation.navigate('EnterResults', {
              orderId,
              sampleId: sample.id,
            })
          }
        />
      </Card>
    );
  }

  return (
    <Screen>
      <ScreenHeader
        title="Order"
        right={query.currentData && <LabOrderMenu order={query.currentData} />}
      />
      <QueryView query={query}>
        {order => (
          <>
            <FlashList
              data={order.samples}
              keyExtractor={sample => sample.id}
              renderItem={renderSample}
              ListHeaderComponent={<LabOrderSummary order={order} />}
              contentContainerStyle={tw`p-4 pb-8`}
              refreshControl={<ThemedRefreshControl {...pullToRefresh} />}
            />
            <LabOrderActions order={order} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
