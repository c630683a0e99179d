import { memo, useSyncExternalStore } from 'react';
import { Card } from '../../components/Card';
import { useTheme } from '../../context/ThemeContext';
import { joinDetails } from '../../utils/text';
import { getDraftKey } from '../EnterResults/createDraftStore';
import { buildCell } from '../EnterResults/resultCells';
import { ResultRow } from '../EnterResults/ResultRow';
import { LabSampleBadge } from '../LabOrder/LabSampleBadge';

/** Subscribes to its own draft, so that typing re-renders no other row. */
export const AnalyteListRow = memo(function AnalyteListRow({
  row,
  index,
  nextIndex,
  draftStore,
  rowFocus,
}) {
  const { tw } = useTheme();
  const { sample, field, editRefusal } = row;
  const draftKey = getDraftKey({ ...field, sampleId: sample.id });
  const draft = useSyncExternalStore(draftStore.subscribe, () =>
    draftStore.getDrafts().get(draftKey),
  );
  const hasNext = nextIndex >= 0;

  return (
    <Card style={tw`mb-2 py-0`}>
      <ResultRow
        cell={buildCell(row, draft)}
        label={joinDetails(`S${sample.index}`, sample.animalRef)}
        badge={editRefusal && <LabSampleBadge status={sample.status} />}
        isEditable={!editRefusal}
        draftStore={draftStore}
        inputProps={{
          ref: input => rowFocus.registerInput(index, input),
          returnKeyType: hasNext ? 'next' : 'done',
          submitBehavior: hasNext ? 'submit' : 'blurAndSubmit',
          onSubmitEditing: () => hasNext && rowFocus.focusRow(nextIndex),
        }}
      />
    </Card>
  );
});
