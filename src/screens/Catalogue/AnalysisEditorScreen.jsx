import { valibotResolver } from '@hookform/resolvers/valibot';
import { useNavigation } from '@react-navigation/native';
import { FormProvider, useForm } from 'react-hook-form';
import {
  useCreateAnalysisMutation,
  useGetAnalysisQuery,
  useUpdateAnalysisMutation,
} from '../../api/catalogueApi';
import { ActionBar } from '../../components/ActionBar';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollScreen } from '../../components/ScrollScreen';
import { useToast } from '../../context/ToastContext';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useIsOffline } from '../../hooks/useIsOffline';
import { AnalysisFields } from './AnalysisFields';
import { analysisSchema } from './analysisSchema';
import { AnalyteList } from './AnalyteList';
import {
  buildFormValues,
  EMPTY_ANALYSIS,
  findErrorMessage,
} from './formValues';

/** `analysis` is undefined for a new one. A refetch never replaces the typed values. */
function AnalysisForm({ analysis }) {
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const { showToast } = useToast();
  const form = useForm({
    resolver: valibotResolver(analysisSchema),
    defaultValues: analysis ? buildFormValues(analysis) : EMPTY_ANALYSIS,
  });
  const { isDirty, errors } = form.formState;
  const { discardSheetProps, allowLeaving } = useDiscardGuard(isDirty);
  const createMutation = useCreateAnalysisMutation();
  const updateMutation = useUpdateAnalysisMutation();
  const [submitForm, { isLoading }] = useFormSubmit(
    form,
    analysis ? updateMutation : createMutation,
    {
      onSuccess() {
        showToast({ tone: 'success', message: 'Analysis saved' });
        allowLeaving();
        navigation.goBack();
      },
      onError(error) {
        const isCodeTaken = error.code === 'analysis_exists';
        if (isCodeTaken) {
          form.setError(
            'code',
            { type: 'server', message: error.reason },
            { shouldFocus: true },
          );
        }
        return isCodeTaken;
      },
    },
  );

  function renderNote() {
    if (isOffline) {
      return 'Saving needs a connection.';
    }
    // The invalid field can be far outside the viewport.
    const errorMessage = findErrorMessage(errors);
    if (errorMessage) {
      return (
        <AppText variant="caption" tone="red" numberOfLines={3}>
          {`Not saved. ${errorMessage}`}
        </AppText>
      );
    }
    return analysis && 'Saved results and published reports stay as they are.';
  }

  return (
    <FormProvider {...form}>
      <ScrollScreen>
        <AnalysisFields isSaved={Boolean(analysis)} />
        <AnalyteList />
      </ScrollScreen>
      <ActionBar note={renderNote()}>
        <Button
          label="Save"
          isDisabled={isOffline}
          isLoading={isLoading}
          onPress={submitForm}
        />
      </ActionBar>
      <ConfirmSheet {...discardSheetProps} />
    </FormProvider>
  );
}

/** Route params: `{ code }` to edit that analysis, or none to add one. */
export function AnalysisEditorScreen({ route }) {
  const code = route.params?.code;
  const query = useGetAnalysisQuery(code, { skip: !code });
  return (
    <Screen>
      <ScreenHeader title={code ? 'Edit analysis' : 'Add analysis'} />
      {code ? (
        <QueryView query={query}>
          {analysis => <AnalysisForm analysis={analysis} />}
        </QueryView>
      ) : (
        <AnalysisForm />
      )}
    </Screen>
  );
}
