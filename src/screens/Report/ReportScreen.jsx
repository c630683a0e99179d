import Share from 'lucide-react-native/icons/share';
import { ActivityIndicator } from 'react-native';
import { isAccessDenied } from '../../api/errors';
import { buildReportPdfRequest, useGetReportQuery } from '../../api/reportsApi';
import { IconButton } from '../../components/IconButton';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useAuth } from '../../context/AuthContext';
import { useTheme } from '../../context/ThemeContext';
import { useFileDownload } from '../../hooks/useFileDownload';
import { useMutationRunner } from '../../hooks/useMutationRunner';
import { PDF_FILE_TYPE, useFileActions } from '../Document/useFileActions';
import { ReportMenu } from './ReportMenu';
import { ReportViewer } from './ReportViewer';
import { ShareSheet } from './ShareSheet';

function SharePdfButton({ report }) {
  const { tw, colors } = useTheme();
  const { shareFile } = useFileActions(PDF_FILE_TYPE);
  const [downloadPdf, { isLoading }] = useMutationRunner(useFileDownload(), {
    onSuccess: shareFile,
  });
  return isLoading ? (
    <ActivityIndicator
      aria-label="Preparing the PDF"
      color={colors.primary}
      style={tw`w-12`}
    />
  ) : (
    <IconButton
      icon={Share}
      label="Share PDF"
      size={48}
      onPress={() => downloadPdf(buildReportPdfRequest(report))}
    />
  );
}

/** The route parameter `isSharing` opens the client's share sheet. */
export function ReportScreen({ navigation, route }) {
  const { reportId, isSharing = false } = route.params;
  const isClient = useAuth().user.role === 'client';
  const query = useGetReportQuery(reportId);
  const openShareSheet = () => navigation.setParams({ isSharing: true });
  const isShareable =
    query.currentData && !(query.error && isAccessDenied(query.error));
  return (
    <Screen>
      <ScreenHeader
        title="Report"
        right={
          isShareable && (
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
      {isClient && isSharing && isShareable && (
        <ShareSheet
          reportId={reportId}
          onClose={() => navigation.setParams({ isSharing: false })}
        />
      )}
    </Screen>
  );
}
