import { useState } from 'react';
import { formatCount } from '../utils/text';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { Chip } from './Chip';
import { ChipRow } from './ChipRow';
import { TextField } from './TextField';

/**
 * The text survives a failed submission and a dismissal. The caller closes the sheet on success,
 * and sets `key` when one instance serves several records. Other props go to BottomSheet.
 * @param {object} props
 * @param {string} props.submitLabel
 * @param {(reason: string) => void} props.onSubmit Receives the trimmed reason.
 * @param {() => void} props.onClose
 * @param {string[]} [props.suggestions]
 * @param {number} [props.minLength]
 * @param {number} [props.maxLength]
 * @param {boolean} [props.isDestructive]
 * @param {boolean} [props.isLoading]
 * @param {string} [props.error] The server's message for a failed submission.
 */
export function ReasonSheet({
  isVisible,
  onClose,
  submitLabel,
  onSubmit,
  label = 'Reason',
  suggestions = [],
  minLength = 3,
  maxLength = 300,
  isDestructive = true,
  isLoading = false,
  error,
  ...sheetProps
}) {
  const [text, setText] = useState('');
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const reason = text.trim();
  const isTooShort = reason.length < minLength;
  const lengthError = `Write a reason of at least ${formatCount(minLength, 'character')}.`;

  // handleClose resets hasSubmitted, so this state means that the caller closed the sheet after a submission.
  if (!isVisible && hasSubmitted) {
    setText('');
    setHasSubmitted(false);
  }

  function handleSubmit() {
    setHasSubmitted(true);
    if (!isTooShort) {
      onSubmit(reason);
    }
  }

  function handleClose() {
    setHasSubmitted(false);
    onClose();
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      onClose={handleClose}
      footer={
        <Button
          label={submitLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          isLoading={isLoading}
          onPress={handleSubmit}
        />
      }
      {...sheetProps}
    >
      {suggestions.length > 0 && (
        <ChipRow isWrapping>
          {suggestions.map(suggestion => (
            <Chip
              key={suggestion}
              label={suggestion}
              isSelected={suggestion === reason}
              onPress={() => setText(suggestion)}
            />
          ))}
        </ChipRow>
      )}
      <TextField
        label={label}
        isLabelHidden
        placeholder={label}
        multiline
        maxLength={maxLength}
        value={text}
        onChangeText={setText}
        error={hasSubmitted && isTooShort ? lengthError : error}
      />
    </BottomSheet>
  );
}
