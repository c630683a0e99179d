import KeyRound from 'lucide-react-native/icons/key-round';
import { View } from 'react-native';
import { useSignInWithPasskeyMutation } from '../../api/passkeysApi';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { useAuth } from '../../context/AuthContext';
import { useTheme } from '../../context/ThemeContext';
import { useMutationRunner } from '../../hooks/useMutationRunner';
import { usePasskeySupport } from '../Passkeys/usePasskeySupport';

export function PasskeySignIn() {
  const { tw } = useTheme();
  const { signIn } = useAuth();
  const { hasServerSupport } = usePasskeySupport();
  const [signInWithPasskey, { isLoading }] = useMutationRunner(
    useSignInWithPasskeyMutation(),
    { onSuccess: session => session && signIn(session) },
  );

  if (hasServerSupport === false) {
    return null;
  }
  return (
    <>
      <View style={tw`flex-row items-center gap-3`}>
        <View style={tw`h-px flex-1 bg-border`} />
        <AppText variant="caption" tone="muted">
          or
        </AppText>
        <View style={tw`h-px flex-1 bg-border`} />
      </View>
      <Button
        label="Sign in with a passkey"
        variant="secondary"
        icon={KeyRound}
        isLoading={isLoading}
        onPress={() => signInWithPasskey()}
      />
    </>
  );
}
