import { getLengthLimits } from '../../api/formSchemas';
import { vCommentsRequest } from '../../api/generated/schemas';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { TextField } from '../../components/TextField';
import { useTheme } from '../../context/ThemeContext';

const { maxLength } = getLengthLimits(vCommentsRequest.entries.comments);

function getHint({ comments, hasUnsavedChanges, isSaveBlocked }) {
  if (isSaveBlocked) {
    return 'Not saved yet. Saving needs a connection.';
  }
  if (hasUnsavedChanges) {
    return 'Saving…';
  }
  return comments.trim() === ''
    ? 'Optional. Shown in the report and its PDF.'
    : 'Saved';
}

/** @param {{autosave: object, isEditable: boolean}} props `autosave` is the result of `useCommentsAutosave`. */
export function CommentsField({ autosave, isEditable }) {
  const { tw } = useTheme();
  const { error } = autosave;
  return (
    <Card>
      <TextField
        label="Lab comments"
        placeholder="Interpretation and advice for the client"
        multiline
        maxLength={maxLength}
        editable={isEditable}
        value={autosave.comments}
        onChangeText={autosave.changeComments}
        hint={getHint(autosave)}
        error={
          error
            ? `Not saved. ${error.fields[0]?.message ?? error.reason}`
            : undefined
        }
      />
      {error && isEditable && (
        <Button
          label="Retry"
          variant="link"
          style={tw`self-start`}
          onPress={autosave.saveComments}
        />
      )}
    </Card>
  );
}
