import { useNavigation } from '@react-navigation/native';
import { useToast } from '../context/ToastContext';
import { useDiscardGuard } from '../hooks/useDiscardGuard';
import { useFormSubmit } from '../hooks/useFormSubmit';
import { useIsOffline } from '../hooks/useIsOffline';
import { useScrollToLastField } from '../hooks/useScrollToLastField';
import { ActionBar } from './ActionBar';
import { Button } from './Button';
import { ConfirmSheet } from './ConfirmSheet';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';
import { ScrollScreen } from './ScrollScreen';

/** A form screen that saves through `mutation` and then goes back. `buildArgument` and `onError` go to `useFormSubmit`. */
export function EditorScreen({
  title,
  form,
  lastFieldName,
  mutation,
  buildArgument,
  successMessage,
  onError,
  children,
}) {
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const { showToast } = useToast();
  const { discardSheetProps, allowLeaving } = useDiscardGuard(
    form.formState.isDirty,
  );
  const scrollRef = useScrollToLastField(form, lastFieldName);
  const [submitForm, { isLoading }] = useFormSubmit(form, mutation, {
    buildArgument,
    onError,
    onSuccess() {
      showToast({ tone: 'success', message: successMessage });
      allowLeaving();
      navigation.goBack();
    },
  });

  return (
    <Screen>
      <ScreenHeader title={title} />
      <ScrollScreen ref={scrollRef}>{children}</ScrollScreen>
      <ActionBar note={isOffline && 'Saving needs a connection.'}>
        <Button
          label="Save"
          isDisabled={isOffline}
          isLoading={isLoading}
          onPress={submitForm}
        />
      </ActionBar>
      <ConfirmSheet {...discardSheetProps} />
    </Screen>
  );
}
