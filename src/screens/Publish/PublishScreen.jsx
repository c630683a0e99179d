import { combineQueries } from '../../api/combineQueries';
import { useGetLabOrderQuery } from '../../api/labOrdersApi';
import { useGetReportPreviewQuery } from '../../api/publicationApi';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { PublishForm } from './PublishForm';

export function PublishScreen({ route }) {
  const { orderId } = route.params;
  const query = combineQueries(
    useGetLabOrderQuery(orderId),
    useGetReportPreviewQuery(orderId),
  );
  return (
    <Screen>
      <ScreenHeader title="Publish" />
      <QueryView query={query}>
        {([order, preview]) => <PublishForm order={order} preview={preview} />}
      </QueryView>
    </Screen>
  );
}
