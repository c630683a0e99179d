import KeyboardIcon from 'lucide-react-native/icons/keyboard';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useLookUpCodeMutation } from '../../api/labOrdersApi';
import { Button } from '../../components/Button';
import { TextField } from '../../components/TextField';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useMutationRunner } from '../../hooks/useMutationRunner';

const MAX_CODE_LENGTH = 60;
const EMPTY_CODE_MESSAGE = 'Type the code from a tube or box label.';

/**
 * Enter is a scan: the field clears and stays focused, for keyboard scanners.
 * "Look up" finds the code and receives nothing.
 */
export function CodeField({ onScan, onMatch }) {
  const isOffline = useIsOffline();
  const [text, setText] = useState('');
  const [fieldError, setFieldError] = useState(null);
  const [lookUpCode, lookup] = useMutationRunner(useLookUpCodeMutation(), {
    onSuccess(match, code) {
      setText(currentText => (currentText.trim() === code ? '' : currentText));
      Keyboard.dismiss();
      onMatch(match);
    },
    onError(error) {
      setFieldError(error.status === 404 ? error.reason : null);
      return error.status === 404;
    },
  });

  function handleChangeText(newText) {
    setText(newText);
    setFieldError(null);
  }

  // The event's text is current even when a scanner types faster than React renders.
  function handleEnter({ nativeEvent }) {
    const code = nativeEvent.text.trim();
    handleChangeText('');
    if (code) {
      onScan(code);
    }
  }

  function handleLookUp() {
    const code = text.trim();
    setFieldError(code ? null : EMPTY_CODE_MESSAGE);
    if (code) {
      lookUpCode(code);
    }
  }

  return (
    <TextField
      label="Order or sample code"
      isLabelHidden
      placeholder="Type a code"
      icon={KeyboardIcon}
      hint={isOffline ? 'Connect to look up a code.' : undefined}
      autoCapitalize="characters"
      autoCorrect={false}
      maxLength={MAX_CODE_LENGTH}
      returnKeyType="go"
      submitBehavior="submit"
      blurOnSubmit={false}
      value={text}
      error={fieldError}
      onChangeText={handleChangeText}
      onSubmitEditing={handleEnter}
      trailing={
        <Button
          label="Look up"
          variant="link"
          isLoading={lookup.isLoading}
          isDisabled={isOffline}
          onPress={handleLookUp}
        />
      }
    />
  );
}
