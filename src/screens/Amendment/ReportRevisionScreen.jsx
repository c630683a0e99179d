import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useGetReportRevisionQuery } from '../../api/amendmentsApi';
import { Notice } from '../../components/Notice';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useTheme } from '../../context/ThemeContext';
import { ReportViewer } from '../Report/ReportViewer';

/** Route params: `{ reportId, revisionNumber }`. The warning stays visible while the results scroll. */
export function ReportRevisionScreen({ route }) {
  const { tw } = useTheme();
  const query = useGetReportRevisionQuery(route.params);
  return (
    <Screen>
      <ScreenHeader title={`Revision ${route.params.revisionNumber}`} />
      <QueryView query={query}>
        {report => (
          <>
            {report.isSuperseded && (
              <Notice
                tone="red"
                icon={TriangleAlert}
                message="A later revision replaces these results. Do not rely on them."
                style={tw`rounded-none`}
              />
            )}
            <ReportViewer report={report} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
