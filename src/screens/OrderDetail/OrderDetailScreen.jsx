import FileText from 'lucide-react-native/icons/file-text';
import { isAccessDenied } from '../../api/errors';
import { useGetOrderQuery } from '../../api/ordersApi';
import { ActionBar } from '../../components/ActionBar';
import { Button } from '../../components/Button';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { ApprovalBar } from './ApprovalBar';
import { CancelOrderBar } from './CancelOrderBar';
import { OrderMenu } from './OrderMenu';
import { SampleList } from './SampleList';

export function OrderDetailScreen({ navigation, route }) {
  const query = useGetOrderQuery(route.params.orderId);
  const pullToRefresh = usePullToRefresh(query.refetch);
  const hasOrder =
    query.currentData && !(query.error && isAccessDenied(query.error));

  function renderContent(order) {
    const { canApprove, canCancel, reportId } = order;
    return (
      <>
        <SampleList order={order} {...pullToRefresh} />
        {canApprove && <ApprovalBar order={order} />}
        {canCancel && !canApprove && <CancelOrderBar order={order} />}
        {reportId !== null && (
          <ActionBar>
            <Button
              label="Open report"
              icon={FileText}
              onPress={() => navigation.navigate('Report', { reportId })}
            />
          </ActionBar>
        )}
      </>
    );
  }

  return (
    <Screen>
      <ScreenHeader
        title="Order"
        right={hasOrder && <OrderMenu order={query.currentData} />}
      />
      <QueryView query={query}>{renderContent}</QueryView>
    </Screen>
  );
}
