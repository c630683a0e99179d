import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { View } from 'react-native';
import { ActionBar } from '../../components/ActionBar';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { useServices } from '../../context/ServicesContext';
import { useTheme } from '../../context/ThemeContext';
import { PDF_FILE_TYPE, useFileActions } from './useFileActions';

/** @param {{file: {path: string, uri: string}, onError: () => void}} props */
export function PdfDocument({ file, onError }) {
  const { tw } = useTheme();
  const { PdfView } = useServices();
  const { shareFile, exportFile } = useFileActions(PDF_FILE_TYPE);
  const [pageLabel, setPageLabel] = useState(null);

  return (
    <>
      <View style={tw`flex-1`}>
        <PdfView
          uri={file.uri}
          onPageChange={(page, pageCount) =>
            setPageLabel(`Page ${page} of ${pageCount}`)
          }
          onError={onError}
          style={tw`flex-1 bg-background`}
        />
        {pageLabel && (
          <View
            pointerEvents="none"
            style={tw`absolute bottom-3 self-center rounded-full border border-outline bg-night px-3 py-1.5`}
          >
            <AppText variant="badge" tone="white">
              {pageLabel}
            </AppText>
          </View>
        )}
      </View>
      <ActionBar>
        <Button
          label="Share"
          icon={Share}
          variant="secondary"
          onPress={() => shareFile(file)}
        />
        <Button
          label="Download"
          icon={Download}
          onPress={() => exportFile(file)}
        />
      </ActionBar>
    </>
  );
}
