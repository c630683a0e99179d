import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import ImageIcon from 'lucide-react-native/icons/image';
import {
  buildAttachmentRequest,
  PDF_MIME_TYPE,
} from '../../api/attachmentsApi';
import { ListRow } from '../../components/ListRow';
import { joinDetails } from '../../utils/text';

function formatFileSize(byteCount) {
  const kilobytes = Math.ceil(byteCount / 1000);
  return kilobytes < 1000
    ? `${kilobytes} kB`
    : `${(kilobytes / 1000).toFixed(1)} MB`;
}

/** Opens one of a `ReportDetail`'s attachments. Other props go to ListRow. */
export function AttachmentRow({ report, attachment, ...rowProps }) {
  const navigation = useNavigation();
  const { fileName, mediaType, byteCount } = attachment;
  const isPdf = mediaType === PDF_MIME_TYPE;
  return (
    <ListRow
      icon={isPdf ? FileText : ImageIcon}
      title={fileName}
      subtitle={joinDetails(isPdf ? 'PDF' : 'Image', formatFileSize(byteCount))}
      onPress={() =>
        navigation.navigate(isPdf ? 'Document' : 'AttachmentImage', {
          title: fileName,
          ...buildAttachmentRequest(report, attachment),
        })
      }
      {...rowProps}
    />
  );
}
