import Printer from 'lucide-react-native/icons/printer';
import X from 'lucide-react-native/icons/x';
import { FlatList, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ordersApi } from '../../api/ordersApi';
import { ActionBar } from '../../components/ActionBar';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Divider } from '../../components/Divider';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { useTheme } from '../../context/ThemeContext';
import { useMutationRunner } from '../../hooks/useMutationRunner';
import { usePrintLabels } from '../../hooks/usePrintLabels';
import { OrderSentSummary } from './OrderSentSummary';

function SampleCodeRow({ sample, isFirst, isLast }) {
  const { tw } = useTheme();
  return (
    <View
      style={tw.style(
        'border-l border-r border-border bg-card px-4',
        isFirst && 'rounded-t-2xl border-t',
        isLast && 'rounded-b-2xl border-b',
      )}
    >
      {!isFirst && <Divider />}
      <View
        style={tw`flex-row flex-wrap items-center justify-between gap-x-3 py-3`}
      >
        <AppText isMono variant="caption" weight="semibold">
          {sample.code}
        </AppText>
        <AppText variant="caption" tone="muted" style={tw`max-w-full`}>
          {sample.animalRef}
        </AppText>
      </View>
    </View>
  );
}

/** Route params: `{ order }`, the response to the submission. */
export function OrderSentScreen({ navigation, route }) {
  const { tw } = useTheme();
  const insets = useSafeAreaInsets();
  const printLabels = usePrintLabels();
  // The PDF is stored by businessId, which the submission's response lacks.
  const [loadAndPrint, { isFetching }] = useMutationRunner(
    ordersApi.useLazyGetOrderQuery(),
    { onSuccess: printLabels },
  );
  const { order } = route.params;
  return (
    <Screen style={{ paddingTop: insets.top }}>
      <FlatList
        data={order.samples}
        keyExtractor={sample => sample.code}
        renderItem={({ item, index }) => (
          <SampleCodeRow
            sample={item}
            isFirst={index === 0}
            isLast={index === order.samples.length - 1}
          />
        )}
        ListHeaderComponent={
          <View style={tw`-mx-4 px-4 pt-4`}>
            <OrderSentSummary order={order} />
            <IconButton
              icon={X}
              label="Close"
              size={48}
              iconSize={24}
              onPress={() => navigation.goBack()}
              style={tw`absolute left-1 top-0`}
            />
          </View>
        }
        contentContainerStyle={tw`px-4 pb-4`}
      />
      <ActionBar>
        <Button
          label="Print labels"
          icon={Printer}
          variant="secondary"
          isLoading={isFetching}
          onPress={() => loadAndPrint(order.id)}
        />
        <Button
          label="View order"
          onPress={() =>
            navigation.replace('OrderDetail', { orderId: order.id })
          }
        />
      </ActionBar>
    </Screen>
  );
}
