import { Platform } from 'react-native';
import Pdf from 'react-native-pdf';

const FIT_WIDTH = 0;

/** On iOS the library percent-decodes the URI twice, and crashes on a "%" in a file name. */
function formatSourceUri(uri) {
  return Platform.OS === 'ios' ? uri.replace(/%25/g, '%2525') : uri;
}

/** @param {import('../context/ServicesContext').PdfViewProps} props */
export function PdfView({ uri, onPageChange, onError, style }) {
  return (
    <Pdf
      source={{ uri: formatSourceUri(uri) }}
      trustAllCerts={false}
      fitPolicy={FIT_WIDTH}
      onLoadComplete={pageCount => onPageChange(1, pageCount)}
      onPageChanged={onPageChange}
      onError={onError}
      style={style}
    />
  );
}
