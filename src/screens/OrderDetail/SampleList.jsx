import { FlashList } from '@shopify/flash-list';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SectionHeader } from '../../components/SectionHeader';
import { ThemedRefreshControl } from '../../components/ThemedRefreshControl';
import { useTheme } from '../../context/ThemeContext';
import { usePrintLabels } from '../../hooks/usePrintLabels';
import { isOrderStopped } from '../../utils/orderStatus';
import { HiddenResultsNotice } from './HiddenResultsNotice';
import { OrderSummaryCard } from './OrderSummaryCard';
import { SampleCard } from './SampleCard';

function ListHeader({ order }) {
  const { tw } = useTheme();
  const printLabels = usePrintLabels();
  return (
    <View style={tw`gap-3`}>
      <OrderSummaryCard order={order} />
      {!order.hasResultAccess && <HiddenResultsNotice order={order} />}
      <SectionHeader
        title="Samples"
        action={
          !isOrderStopped(order.status) && {
            label: 'Print labels',
            onPress: () => printLabels(order),
          }
        }
      />
    </View>
  );
}

/** The order's summary above its virtualised samples. */
export function SampleList({ order, isRefreshing, onRefresh }) {
  const { tw } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <FlashList
      data={order.samples}
      keyExtractor={sample => sample.id}
      renderItem={({ item }) => <SampleCard sample={item} order={order} />}
      ListHeaderComponent={<ListHeader order={order} />}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={tw.style('p-4', {
        paddingBottom: insets.bottom + 16,
      })}
      refreshControl={
        <ThemedRefreshControl
          isRefreshing={isRefreshing}
          onRefresh={onRefresh}
        />
      }
    />
  );
}
