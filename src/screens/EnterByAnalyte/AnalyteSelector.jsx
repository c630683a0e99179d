import { useState } from 'react';
import { View } from 'react-native';
import { ActionSheet } from '../../components/ActionSheet';
import { AppText } from '../../components/AppText';
import { ListRow } from '../../components/ListRow';
import { useTheme } from '../../context/ThemeContext';

function describeProgress(rows) {
  const savedCount = rows.filter(row => row.field.result).length;
  return `${savedCount} of ${rows.length} saved`;
}

/** `rows` is undefined while the sheet loads. `onSelect` receives `{ analysisCode, analyteCode }`. */
export function AnalyteSelector({ analytes, selectedAnalyte, rows, onSelect }) {
  const { tw } = useTheme();
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const hasAlternatives = analytes.length > 1;
  return (
    <>
      <ListRow
        title={selectedAnalyte.analyteName}
        subtitle={selectedAnalyte.analysisName}
        trailing={
          <View style={tw`items-end`}>
            {hasAlternatives && (
              <AppText weight="semibold" tone="primary">
                Change
              </AppText>
            )}
            {rows && (
              <AppText variant="caption" tone="muted">
                {describeProgress(rows)}
              </AppText>
            )}
          </View>
        }
        style={tw`py-0`}
        onPress={hasAlternatives ? () => setIsMenuVisible(true) : undefined}
      />
      <ActionSheet
        isVisible={isMenuVisible}
        title="Which value?"
        actions={analytes.map(({ analysisCode, analyteCode, ...names }) => ({
          label: names.analyteName,
          subtitle: names.analysisName,
          onPress: () => onSelect({ analysisCode, analyteCode }),
        }))}
        onClose={() => setIsMenuVisible(false)}
      />
    </>
  );
}
