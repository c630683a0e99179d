import { useGetReportPreviewQuery } from '../../api/publicationApi';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ReportViewer } from '../Report/ReportViewer';

export function ReportPreviewScreen({ route }) {
  const query = useGetReportPreviewQuery(route.params.orderId);
  return (
    <Screen>
      <ScreenHeader title="Preview" />
      <QueryView query={query}>
        {report => <ReportViewer report={report} />}
      </QueryView>
    </Screen>
  );
}
