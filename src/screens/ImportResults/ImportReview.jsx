import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import {
  useGetResultImportPreviewQuery,
  useSaveImportedResultsMutation,
} from '../../api/resultImportApi';
import { ActionBar } from '../../components/ActionBar';
import { Button } from '../../components/Button';
import { QueryView } from '../../components/QueryView';
import { useTheme } from '../../context/ThemeContext';
import { useToast } from '../../context/ToastContext';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useMutationRunner } from '../../hooks/useMutationRunner';
import { formatCount } from '../../utils/text';
import { PreviewList } from './PreviewList';
import { describeSave } from './previewItems';

export function ImportReview({ orderId, table, onRestart }) {
  const { tw } = useTheme();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const { showToast } = useToast();
  const [answers, setAnswers] = useState({});
  const previewQuery = useGetResultImportPreviewQuery({
    orderId,
    table,
    answers,
  });
  const preview = previewQuery.currentData;
  const values = preview?.values ?? [];

  const [saveResults, { isLoading: isSaving }] = useMutationRunner(
    useSaveImportedResultsMutation(),
    {
      onSuccess: results => {
        showToast({
          tone: 'success',
          message: `${formatCount(results.length, 'value')} saved`,
        });
        navigation.goBack();
      },
      onError: error => {
        if ([409, 422].includes(error.status)) {
          previewQuery.refetch();
        }
      },
      onRetry: handleSave,
    },
  );

  function handleSave() {
    if (values.length > 0) {
      saveResults({ orderId, entries: values.map(value => value.entry) });
    }
  }

  function handleAnswer(questionId, answer) {
    setAnswers({ ...answers, [questionId]: answer });
  }

  return (
    <>
      <QueryView query={previewQuery}>
        {data => <PreviewList preview={data} onAnswer={handleAnswer} />}
      </QueryView>
      <ActionBar
        note={
          isOffline
            ? 'Connect to save results'
            : preview && describeSave(preview)
        }
      >
        <Button
          label="Start over"
          variant="secondary"
          isDisabled={isSaving}
          style={tw`px-2`}
          onPress={onRestart}
        />
        <Button
          label={
            values.length > 0
              ? `Save ${formatCount(values.length, 'value')}`
              : 'Save'
          }
          isLoading={isSaving}
          style={tw`px-2`}
          isDisabled={
            isOffline || values.length === 0 || previewQuery.isFetching
          }
          onPress={handleSave}
        />
      </ActionBar>
    </>
  );
}
