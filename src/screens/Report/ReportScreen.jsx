import { isAccessDenied } from '../../api/errors';
import { useGetReportQuery } from '../../api/reportsApi';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useAuth } from '../../context/AuthContext';
import { ReportMenu } from './ReportMenu';
import { ReportViewer } from './ReportViewer';
import { SharePdfButton } from './SharePdfButton';
import { ShareSheet } from './ShareSheet';

/** The route parameter `isSharing` opens the client's share sheet. */
export function ReportScreen({ navigation, route }) {
  const { reportId, isSharing = false } = route.params;
  const isClient = useAuth().user.role === 'client';
  const query = useGetReportQuery(reportId);
  const openShareSheet = () => navigation.setParams({ isSharing: true });
  const isReadable =
    query.currentData && !(query.error && isAccessDenied(query.error));
  return (
    <Screen>
      <ScreenHeader
        title="Report"
        right={
          isReadable && (
            <>
              <SharePdfButton report={query.currentData} />
              <ReportMenu report={query.currentData} />
            </>
          )
        }
      />
      <QueryView query={query}>
        {report => (
          <ReportViewer
            report={report}
            onShare={isClient ? openShareSheet : undefined}
          />
        )}
      </QueryView>
      {isClient && isSharing && isReadable && (
        <ShareSheet
          reportId={reportId}
          onClose={() => navigation.setParams({ isSharing: false })}
        />
      )}
    </Screen>
  );
}
