import Share from 'lucide-react-native/icons/share';
import { buildReportPdfRequest } from '../../api/reportsApi';
import { IconButton } from '../../components/IconButton';
import { PDF_FILE_TYPE } from '../Document/useFileActions';
import { useRemoteFileShare } from '../Document/useRemoteFileShare';

export function SharePdfButton({ report }) {
  const [sharePdf, { isLoading }] = useRemoteFileShare(PDF_FILE_TYPE);
  return (
    <IconButton
      icon={Share}
      label="Share PDF"
      size={48}
      isLoading={isLoading}
      onPress={() => sharePdf(buildReportPdfRequest(report))}
    />
  );
}
