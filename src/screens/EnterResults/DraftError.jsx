import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { FieldError } from '../../components/FieldError';
import { useTheme } from '../../context/ThemeContext';
import { joinDetails } from '../../utils/text';
import { isConflict, isRetryable } from './createDraftStore';

function describeInput(input) {
  return input?.notTestedReason
    ? joinDetails('Not tested', input.notTestedReason)
    : input?.value || 'empty';
}

/** Says why `cell.draft` was not saved, and offers the ways to resolve it. */
export function DraftError({ cell, isEditable, draftStore }) {
  const { tw } = useTheme();
  const { draft, result } = cell;

  function handleReplace() {
    draftStore.editCell(cell, draft.input);
    draftStore.saveCell(cell);
  }

  return (
    <View style={tw`gap-1`}>
      <FieldError
        message={draft.error.fields[0]?.message ?? draft.error.reason}
      />
      {!isEditable && (
        <AppText weight="semibold">{`Not saved: ${describeInput(draft.input)}`}</AppText>
      )}
      {isEditable && isConflict(draft) && (
        <>
          <AppText weight="semibold">{`Saved value: ${describeInput(result)}`}</AppText>
          <View style={tw`flex-row flex-wrap gap-x-6`}>
            <Button
              label="Keep saved value"
              variant="link"
              style={tw`min-h-12`}
              onPress={() => draftStore.discardCell(cell)}
            />
            <Button
              label="Replace with mine"
              variant="link"
              style={tw`min-h-12`}
              onPress={handleReplace}
            />
          </View>
        </>
      )}
      {isEditable && isRetryable(draft) && (
        <Button
          label="Retry"
          variant="link"
          style={tw`min-h-12 self-start`}
          onPress={() => draftStore.saveAll()}
        />
      )}
    </View>
  );
}
