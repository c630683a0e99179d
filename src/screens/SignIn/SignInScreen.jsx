import { valibotResolver } from '@hookform/resolvers/valibot';
import Clock from 'lucide-react-native/icons/clock';
import Mail from 'lucide-react-native/icons/mail';
import { useForm } from 'react-hook-form';
import { useSelector } from 'react-redux';
import * as v from 'valibot';
import { useRequestCodeMutation } from '../../api/authApi';
import { buildRequiredTextSchema } from '../../api/formSchemas';
import { vCodeRequest } from '../../api/generated/schemas';
import { Button } from '../../components/Button';
import { FormField } from '../../components/FormField';
import { Notice } from '../../components/Notice';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { selectHasSessionExpired } from '../../store/sessionSlice';
import { PasskeySignIn } from './PasskeySignIn';
import { SignInLayout } from './SignInLayout';

// The server checks the address's syntax.
const signInSchema = v.object({
  email: buildRequiredTextSchema(
    vCodeRequest.entries.email,
    'Enter your e-mail address.',
  ),
});

export function SignInScreen({ navigation }) {
  const hasSessionExpired = useSelector(selectHasSessionExpired);
  const form = useForm({
    resolver: valibotResolver(signInSchema),
    defaultValues: { email: '' },
  });
  const [submitForm, { isLoading }] = useFormSubmit(
    form,
    useRequestCodeMutation(),
    {
      onSuccess: (_data, { email }) =>
        navigation.navigate('VerifyCode', { email }),
    },
  );

  return (
    <SignInLayout
      title="Sign in"
      message="We’ll e-mail you a six-digit code. New here? The same code creates your account."
    >
      {hasSessionExpired && (
        <Notice
          tone="amber"
          icon={Clock}
          message="Your session has ended. Please sign in again."
        />
      )}
      <FormField
        control={form.control}
        name="email"
        label="E-mail address"
        placeholder="name@farm.com"
        icon={Mail}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={submitForm}
      />
      <Button label="Send code" isLoading={isLoading} onPress={submitForm} />
      <PasskeySignIn />
    </SignInLayout>
  );
}
