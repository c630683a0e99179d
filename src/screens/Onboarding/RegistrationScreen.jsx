import { valibotResolver } from '@hookform/resolvers/valibot';
import { useForm } from 'react-hook-form';
import * as v from 'valibot';
import { useRegisterMutation } from '../../api/authApi';
import { vRegistration } from '../../api/generated/schemas';
import { ActionBar } from '../../components/ActionBar';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollScreen } from '../../components/ScrollScreen';
import { useAuth } from '../../context/AuthContext';
import { useTheme } from '../../context/ThemeContext';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useScrollToLastField } from '../../hooks/useScrollToLastField';
import {
  DisplayNameField,
  displayNameSchema,
} from '../Profile/DisplayNameField';
import { OnboardingIntro } from './OnboardingIntro';
import { RoleSelector } from './RoleSelector';

const registrationSchema = v.object({
  displayName: displayNameSchema,
  role: v.message(vRegistration.entries.role, 'Choose your role.'),
});

export function RegistrationScreen({ navigation, route }) {
  const { email, registrationToken } = route.params;
  const { tw } = useTheme();
  const { signIn } = useAuth();
  const form = useForm({
    resolver: valibotResolver(registrationSchema),
    defaultValues: { displayName: '', role: null },
  });
  const { discardSheetProps, allowLeaving } = useDiscardGuard(
    form.formState.isDirty,
  );
  const scrollRef = useScrollToLastField(form, 'role');
  const [submitForm, { isLoading }] = useFormSubmit(
    form,
    useRegisterMutation(),
    {
      buildArgument: values => ({ ...values, registrationToken }),
      onSuccess: signIn,
      onError(error) {
        if (error.code === 'registration_expired') {
          allowLeaving();
          navigation.goBack();
        }
      },
    },
  );

  return (
    <Screen>
      <ScreenHeader title="New account" />
      <ScrollScreen ref={scrollRef}>
        <OnboardingIntro
          title="Welcome to Zebu Lab"
          message={`You are creating an account for ${email}.`}
        />
        <Card style={tw`gap-4`}>
          <DisplayNameField form={form} />
          <RoleSelector control={form.control} name="role" />
          <AppText variant="caption" tone="muted">
            Your role cannot be changed later. Lab staff get their account from
            the lab.
          </AppText>
        </Card>
      </ScrollScreen>
      <ActionBar>
        <Button
          label="Create account"
          isLoading={isLoading}
          onPress={submitForm}
        />
      </ActionBar>
      <ConfirmSheet {...discardSheetProps} />
    </Screen>
  );
}
