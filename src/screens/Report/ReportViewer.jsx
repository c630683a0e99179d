import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import { useWindowDimensions } from 'react-native';
import { buildReportPdfRequest } from '../../api/reportsApi';
import { ActionBar } from '../../components/ActionBar';
import { Button } from '../../components/Button';
import { useIsOffline } from '../../hooks/useIsOffline';
import { ReportHistoryProvider } from '../History/ReportHistoryContext';
import { ReportContent } from './ReportContent';
import { OFFLINE_NOTE } from './ShareSheet';

// Below this width, two large buttons wrap into two rows and hide the results.
const MIN_LARGE_BUTTON_WINDOW_WIDTH = 375;

/** A published or draft `ReportDetail`, above the action that opens its PDF. `onShare` adds the client's sharing action. */
export function ReportViewer({ report, onShare }) {
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const { width } = useWindowDimensions();
  const isCompact = Boolean(onShare) && width < MIN_LARGE_BUTTON_WINDOW_WIDTH;
  const buttonSize = isCompact ? 'medium' : 'large';

  function openPdf() {
    navigation.navigate('Document', {
      title: report.orderCode,
      ...buildReportPdfRequest(report),
    });
  }

  return (
    <>
      <ReportHistoryProvider report={report}>
        <ReportContent report={report} />
      </ReportHistoryProvider>
      <ActionBar note={onShare && isOffline && OFFLINE_NOTE}>
        {onShare && (
          <Button
            label="Share with veterinarian"
            variant="secondary"
            size={buttonSize}
            isDisabled={isOffline}
            onPress={onShare}
          />
        )}
        <Button
          label={onShare ? 'PDF' : 'View PDF'}
          aria-label="View PDF"
          icon={isCompact ? undefined : FileText}
          size={buttonSize}
          onPress={openPdf}
        />
      </ActionBar>
    </>
  );
}
