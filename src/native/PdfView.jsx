import Pdf from 'react-native-pdf';

const FIT_WIDTH = 0;

/** @param {import('../context/ServicesContext').PdfViewProps} props */
export function PdfView({ uri, onPageChange, onError, style }) {
  return (
    <Pdf
      source={{ uri }}
      trustAllCerts={false}
      fitPolicy={FIT_WIDTH}
      onLoadComplete={pageCount => onPageChange(1, pageCount)}
      onPageChanged={onPageChange}
      onError={onError}
      style={style}
    />
  );
}
