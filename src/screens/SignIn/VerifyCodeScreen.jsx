import { useRef, useState } from 'react';
import { View } from 'react-native';
import { useVerifyCodeMutation } from '../../api/authApi';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { FieldError } from '../../components/FieldError';
import { useAuth } from '../../context/AuthContext';
import { useTheme } from '../../context/ThemeContext';
import { useMutationRunner } from '../../hooks/useMutationRunner';
import { CODE_LENGTH, CodeInput } from './CodeInput';
import { ResendCodeButton } from './ResendCodeButton';
import { SignInLayout } from './SignInLayout';

const CODE_REFUSAL_STATUSES = [400, 429];

export function VerifyCodeScreen({ navigation, route }) {
  const { email } = route.params;
  const { tw } = useTheme();
  const { signIn } = useAuth();
  const inputRef = useRef(null);
  const [code, setCode] = useState('');
  const [errorMessage, setErrorMessage] = useState(null);

  function clearCode() {
    inputRef.current.setValue('');
    inputRef.current.focus();
  }

  const [verifyCode, { isLoading }] = useMutationRunner(
    useVerifyCodeMutation(),
    {
      onSuccess({ session, registrationToken }) {
        if (session) {
          signIn(session);
        } else {
          navigation.replace('Registration', { email, registrationToken });
        }
      },
      onError(error) {
        const isRefusal = CODE_REFUSAL_STATUSES.includes(error.status);
        if (isRefusal) {
          clearCode();
          setErrorMessage(error.reason);
        }
        return isRefusal;
      },
    },
  );

  function handleTextChange(text) {
    setCode(text);
    setErrorMessage(null);
  }

  function submitCode(enteredCode) {
    if (enteredCode.length < CODE_LENGTH) {
      setErrorMessage('Enter all six digits.');
    } else if (!isLoading) {
      verifyCode({ email, code: enteredCode });
    }
  }

  return (
    <SignInLayout
      title="Enter your code"
      message={
        <>
          We sent it to <AppText weight="semibold">{email}</AppText>. It works
          for 10 minutes.
        </>
      }
    >
      <CodeInput
        ref={inputRef}
        hasError={errorMessage !== null}
        onTextChange={handleTextChange}
        onFilled={submitCode}
      />
      <FieldError message={errorMessage} />
      <Button
        label="Continue"
        isLoading={isLoading}
        onPress={() => submitCode(code)}
      />
      <View style={tw`-mb-2 flex-row flex-wrap justify-between gap-x-4`}>
        <Button
          variant="link"
          label="Change address"
          onPress={() => navigation.goBack()}
        />
        <ResendCodeButton email={email} onResent={clearCode} />
      </View>
    </SignInLayout>
  );
}
