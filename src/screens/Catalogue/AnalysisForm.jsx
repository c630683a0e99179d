import { valibotResolver } from '@hookform/resolvers/valibot';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import {
  useCreateAnalysisMutation,
  useLazyGetLabAnalysisQuery,
  useUpdateAnalysisMutation,
} from '../../api/catalogueApi';
import { ActionBar } from '../../components/ActionBar';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ScrollScreen } from '../../components/ScrollScreen';
import { useToast } from '../../context/ToastContext';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useIsOffline } from '../../hooks/useIsOffline';
import { ChangeRow } from '../Amendment/ChangeRow';
import { SaveConflictSheet } from '../Manage/SaveConflictSheet';
import { useSaveConflict } from '../Manage/useSaveConflict';
import { listAnalysisChanges } from './analysisChanges';
import { AnalysisFields } from './AnalysisFields';
import { analysisSchema } from './analysisSchema';
import { AnalyteList } from './AnalyteList';
import {
  buildFormValues,
  EMPTY_ANALYSIS,
  findErrorMessage,
} from './formValues';

/** `initialAnalysis` is undefined for a new one. A refetch never replaces the typed values. */
export function AnalysisForm({ initialAnalysis }) {
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const { showToast } = useToast();
  // The saved version that the form's values started from.
  const [analysis, setAnalysis] = useState(initialAnalysis);
  const form = useForm({
    resolver: valibotResolver(analysisSchema),
    defaultValues: analysis ? buildFormValues(analysis) : EMPTY_ANALYSIS,
  });
  const { isDirty, errors } = form.formState;
  const { discardSheetProps, allowLeaving } = useDiscardGuard(isDirty);
  const createMutation = useCreateAnalysisMutation();
  const updateMutation = useUpdateAnalysisMutation();
  const [fetchAnalysis] = useLazyGetLabAnalysisQuery();
  const { savedCopy, handleError, closeConflict } = useSaveConflict(
    'analysis_changed',
    () => fetchAnalysis(analysis.code),
  );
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
        return isCodeTaken || handleError(error);
      },
    },
  );

  function keepSavedCopy() {
    setAnalysis(savedCopy);
    form.reset(buildFormValues(savedCopy));
  }

  function replaceSavedCopy() {
    form.setValue('version', savedCopy.version);
    submitForm();
  }

  function renderNote() {
    if (isOffline) {
      return 'Saving needs a connection.';
    }
    // The invalid field can be far outside the viewport.
    const errorMessage = findErrorMessage(errors);
    if (errorMessage) {
      return (
        <AppText variant="caption" tone="red">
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
      {savedCopy && (
        <SaveConflictSheet
          onKeep={keepSavedCopy}
          onReplace={replaceSavedCopy}
          onClose={closeConflict}
        >
          {listAnalysisChanges(analysis, savedCopy).map((change, index) => (
            <ChangeRow key={index} change={change} />
          ))}
        </SaveConflictSheet>
      )}
    </FormProvider>
  );
}
