import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useState } from 'react';
import { ActionBar } from '../../components/ActionBar';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { ScrollScreen } from '../../components/ScrollScreen';
import { useTheme } from '../../context/ThemeContext';
import { useTableSource } from '../../hooks/useTableSource';
import { readTable, TableError } from '../../utils/readTable';

const LAYOUT_EXAMPLES = [
  { title: 'One value per row', text: 'Tube  S/P\n1     0.45\n2     0.02' },
  { title: 'One column per analyte', text: 'Tube  CREA  GLU\n1     1.4   88' },
];

/** @param {{onTable: (table: ReturnType<typeof readTable>) => void}} props */
export function ImportSource({ onTable }) {
  const { tw } = useTheme();
  const [errorMessage, setErrorMessage] = useState(null);
  const { pasteText, pickFile } = useTableSource(handleText);

  function handleText(text) {
    try {
      onTable(readTable(text));
    } catch (error) {
      if (!(error instanceof TableError)) {
        throw error;
      }
      setErrorMessage(error.message);
    }
  }

  return (
    <>
      <ScrollScreen>
        {errorMessage && <Notice tone="red" message={errorMessage} />}
        <EmptyState
          icon={FileSpreadsheet}
          title="Paste a table or choose a file"
          message="Name each sample by its code or tube number. You check every value before it is saved."
        />
        {LAYOUT_EXAMPLES.map(({ title, text }) => (
          <Card key={title} style={tw`gap-1.5`}>
            <AppText weight="semibold">{title}</AppText>
            <AppText variant="caption" tone="muted" isMono>
              {text}
            </AppText>
          </Card>
        ))}
      </ScrollScreen>
      <ActionBar>
        <Button label="Choose a file" variant="secondary" onPress={pickFile} />
        <Button label="Paste" icon={ClipboardPaste} onPress={pasteText} />
      </ActionBar>
    </>
  );
}
