import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import { buildReportPdfRequest } from '../../api/reportsApi';
import { ActionBar } from '../../components/ActionBar';
import { Button } from '../../components/Button';
import { ReportContent } from './ReportContent';

/** A published or draft `ReportDetail`, above the action that opens its PDF. */
export function ReportViewer({ report }) {
  const navigation = useNavigation();

  function openPdf() {
    navigation.navigate('Document', {
      title: report.orderCode,
      ...buildReportPdfRequest(report),
    });
  }

  return (
    <>
      <ReportContent report={report} />
      <ActionBar>
        <Button label="View PDF" icon={FileText} onPress={openPdf} />
      </ActionBar>
    </>
  );
}
