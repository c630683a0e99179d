import { useState } from 'react';
import { ActionSheet } from '../../components/ActionSheet';
import { AppText } from '../../components/AppText';
import { ListRow } from '../../components/ListRow';
import { useTheme } from '../../context/ThemeContext';
import { joinDetails } from '../../utils/text';

/** `onSelect` receives `{ analysisCode, analyteCode }`. */
export function AnalyteSelector({ analytes, selectedAnalyte, onSelect }) {
  const { tw } = useTheme();
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const hasAlternatives = analytes.length > 1;
  return (
    <>
      <ListRow
        title={selectedAnalyte.analyteName}
        subtitle={selectedAnalyte.analysisName}
        trailing={
          hasAlternatives && (
            <AppText weight="semibold" tone="primary">
              Change
            </AppText>
          )
        }
        style={tw`py-0`}
        onPress={hasAlternatives ? () => setIsMenuVisible(true) : undefined}
      />
      <ActionSheet
        isVisible={isMenuVisible}
        title="Which value?"
        actions={analytes.map(({ analysisCode, analyteCode, ...names }) => ({
          label: joinDetails(names.analyteName, names.analysisName),
          onPress: () => onSelect({ analysisCode, analyteCode }),
        }))}
        onClose={() => setIsMenuVisible(false)}
      />
    </>
  );
}
