import CircleSlash from 'lucide-react-native/icons/circle-slash';
import { useState } from 'react';
import { ActionSheet } from '../../components/ActionSheet';
import { Button } from '../../components/Button';
import { ReasonSheet } from '../../components/ReasonSheet';
import { useTheme } from '../../context/ThemeContext';

const SUGGESTIONS = ['Not enough sample', 'Haemolysed', 'Control failed'];

/** Marks one analyte of the sample as not tested, with a reason. */
export function SkipAnalyteButton({ cells, draftStore }) {
  const { tw } = useTheme();
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const [selectedKey, setSelectedKey] = useState(null);
  const selectedCell = cells.find(cell => cell.key === selectedKey);

  function handleSubmit(notTestedReason) {
    draftStore.editCell(selectedCell, { notTestedReason });
    draftStore.saveCell(selectedCell);
    setSelectedKey(null);
  }

  return (
    <>
      <Button
        label="Mark one value as not tested"
        icon={CircleSlash}
        variant="link"
        style={tw`min-h-12 self-start`}
        onPress={() => setIsMenuVisible(true)}
      />
      <ActionSheet
        isVisible={isMenuVisible}
        title="Which value was not tested?"
        actions={cells.map(cell => ({
          label: cell.analyteName,
          subtitle: cell.analysisName,
          onPress: () => setSelectedKey(cell.key),
        }))}
        onClose={() => setIsMenuVisible(false)}
      />
      <ReasonSheet
        isVisible={Boolean(selectedCell)}
        title={`Why was ${selectedCell?.analyteName} not tested?`}
        message="The report shows this reason in place of the value."
        suggestions={SUGGESTIONS}
        submitLabel="Mark as not tested"
        isDestructive={false}
        onSubmit={handleSubmit}
        onClose={() => setSelectedKey(null)}
      />
    </>
  );
}
