import KeyboardIcon from 'lucide-react-native/icons/keyboard';
import { Button } from '../../components/Button';
import { TextField } from '../../components/TextField';
import { useIsOffline } from '../../hooks/useIsOffline';

const MAX_CODE_LENGTH = 60;

/** Stays focused after Enter, for keyboard scanners. Other props go to TextField. */
export function CodeField({ isLoading, onSubmit, ...fieldProps }) {
  const isOffline = useIsOffline();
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
      returnKeyType="search"
      submitBehavior="submit"
      onSubmitEditing={() => onSubmit()}
      trailing={
        <Button
          label="Look up"
          variant="link"
          isLoading={isLoading}
          isDisabled={isOffline}
          onPress={() => onSubmit()}
        />
      }
      {...fieldProps}
    />
  );
}
