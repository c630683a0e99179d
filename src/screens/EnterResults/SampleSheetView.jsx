import Info from 'lucide-react-native/icons/info';
import { View } from 'react-native';
import { ActionBar } from '../../components/ActionBar';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { ScrollScreen } from '../../components/ScrollScreen';
import { useTheme } from '../../context/ThemeContext';
import { useIsOffline } from '../../hooks/useIsOffline';
import { CloseSampleButton } from './CloseSampleButton';
import { CorrectSampleButton } from './CorrectSampleButton';
import { ReopenBar } from './ReopenBar';
import { buildCells, getFinaliseRefusal } from './resultCells';
import { ResultForm } from './ResultForm';
import { SkipAnalyteButton } from './SkipAnalyteButton';

export function SampleSheetView({
  sheet,
  canReceive,
  drafts,
  draftStore,
  isFinalising,
  onFinalise,
  onReceive,
}) {
  const { tw } = useTheme();
  const isOffline = useIsOffline();
  const { sample, editRefusal } = sheet;
  const isEditable = !editRefusal;
  const cells = buildCells(sheet, drafts);
  const finaliseRefusal = isOffline
    ? 'Connect to save results'
    : getFinaliseRefusal(cells);

  return (
    <>
      <ScrollScreen>
        {editRefusal && (
          <Notice
            tone={sample.status === 'final' ? 'green' : 'amber'}
            icon={Info}
            title={sample.notTestedReason}
            message={editRefusal}
          />
        )}
        <ResultForm
          cells={cells}
          isEditable={isEditable}
          isLocked={isFinalising}
          draftStore={draftStore}
        />
        <View style={tw`-mt-2 px-1`}>
          {isEditable && cells.length > 1 && (
            <SkipAnalyteButton cells={cells} draftStore={draftStore} />
          )}
          {sheet.canCloseAsNotTested && (
            <CorrectSampleButton sheet={sheet} draftStore={draftStore} />
          )}
          {sheet.canCloseAsNotTested && <CloseSampleButton sheet={sheet} />}
        </View>
      </ScrollScreen>
      {isEditable && (
        <ActionBar note={finaliseRefusal}>
          <Button
            label="Mark sample final"
            isDisabled={Boolean(finaliseRefusal)}
            isLoading={isFinalising}
            onPress={() => onFinalise()}
          />
        </ActionBar>
      )}
      {canReceive && (
        <ActionBar>
          <Button label="Receive samples" onPress={onReceive} />
        </ActionBar>
      )}
      {sheet.canReopen && <ReopenBar sheet={sheet} />}
    </>
  );
}
