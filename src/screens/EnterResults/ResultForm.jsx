import { Fragment, useRef } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { useTheme } from '../../context/ThemeContext';
import { groupCellsByAnalysis } from './resultCells';
import { ResultRow } from './ResultRow';

function AnalysisHeader({ cells }) {
  const { tw } = useTheme();
  const savedCount = cells.filter(cell => cell.result && !cell.draft).length;
  return (
    <View style={tw`flex-row items-center gap-3 py-3`}>
      <AppText role="heading" variant="overline" style={tw`flex-1`}>
        {cells[0].analysisName}
      </AppText>
      <AppText variant="caption" tone="muted">
        {`${savedCount} of ${cells.length} saved`}
      </AppText>
    </View>
  );
}

/** One card per analysis. The keyboard's Next key moves to the next typed field. */
export function ResultForm({ cells, isEditable, isLocked, draftStore }) {
  const { tw } = useTheme();
  const inputsRef = useRef({});
  const typedKeys = cells
    .filter(cell => cell.resultType !== 'choice' && !cell.notTestedReason)
    .map(cell => cell.key);

  function getInputProps({ key, resultType }) {
    const nextKey = typedKeys[typedKeys.indexOf(key) + 1];
    return {
      ref: input => {
        inputsRef.current[key] = input;
      },
      ...(resultType === 'numeric' && {
        returnKeyType: nextKey ? 'next' : 'done',
        submitBehavior: nextKey ? 'submit' : 'blurAndSubmit',
        onSubmitEditing: () => inputsRef.current[nextKey]?.focus(),
      }),
    };
  }

  return groupCellsByAnalysis(cells).map(analysisCells => (
    <Card key={analysisCells[0].analysisCode} style={tw`py-0`}>
      <AnalysisHeader cells={analysisCells} />
      {analysisCells.map(cell => (
        <Fragment key={cell.key}>
          <Divider />
          <ResultRow
            cell={cell}
            isEditable={isEditable}
            isLocked={isLocked}
            draftStore={draftStore}
            inputProps={getInputProps(cell)}
          />
        </Fragment>
      ))}
    </Card>
  ));
}
