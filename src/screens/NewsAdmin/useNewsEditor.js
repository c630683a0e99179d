import { valibotResolver } from '@hookform/resolvers/valibot';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import * as v from 'valibot';
import {
  buildOptionalTextSchema,
  buildRequiredTextSchema,
} from '../../api/formSchemas';
import { vNewsItemRequest } from '../../api/generated/schemas';
import { useLazyGetLabNewsItemQuery } from '../../api/newsApi';
import { useToast } from '../../context/ToastContext';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useMutationRunner } from '../../hooks/useMutationRunner';
import { useSaveConflict } from '../Manage/useSaveConflict';
import { useNewsItemChanges } from './useNewsItemChanges';

const { entries } = vNewsItemRequest;
const draftSchema = v.object({
  title: buildRequiredTextSchema(entries.title, 'Enter a title.'),
  body: buildOptionalTextSchema(entries.body),
});

const OUTCOMES = {
  save: { message: 'Saved' },
  publish: { message: 'News published', shouldClose: true },
  unpublish: { message: 'Moved to drafts' },
  delete: { message: 'News deleted', shouldClose: true },
  uploadImage: { message: 'Image saved' },
  removeImage: { message: 'Image removed' },
};

function getFormValues(item) {
  return { title: item?.title ?? '', body: item?.body ?? '' };
}

/** `runAction` takes `{ name, file, version }`: a key of OUTCOMES, an image to upload, a version to replace. */
export function useNewsEditor(initialItem) {
  const navigation = useNavigation();
  const { showToast } = useToast();
  const { item, isTextChanged, adoptItem, changes } =
    useNewsItemChanges(initialItem);
  const form = useForm({
    resolver: valibotResolver(draftSchema),
    defaultValues: getFormValues(initialItem),
  });
  const text = useWatch({ control: form.control });
  const hasUnsavedChanges = isTextChanged(text);
  const { discardSheetProps, allowLeaving } =
    useDiscardGuard(hasUnsavedChanges);
  const [isPreviewing, setIsPreviewing] = useState(false);
  const [pendingAction, setPendingAction] = useState(null);
  const [fetchItem] = useLazyGetLabNewsItemQuery();
  const { savedCopy, handleError, closeConflict } = useSaveConflict(
    'news_item_changed',
    () => fetchItem(item.id),
  );

  const [sendAction] = useMutationRunner(
    [action => changes[action.name](action)],
    {
      onSuccess(_item, { name }) {
        showToast({ tone: 'success', message: OUTCOMES[name].message });
        if (OUTCOMES[name].shouldClose) {
          allowLeaving();
          navigation.goBack();
        }
      },
      onError: handleError,
      onRetry: runAction,
    },
  );

  /** Resolves to the trimmed text, or to null after showing its errors. */
  async function validateText({ isBodyRequired = false } = {}) {
    let validText = null;
    await form.handleSubmit(values => {
      if (isBodyRequired && !values.body) {
        form.setError('body', { message: 'A published item needs some text.' });
      } else {
        validText = values;
      }
    })();
    if (!validText) {
      setIsPreviewing(false);
    }
    return validText;
  }

  async function runAction({ name, file, version }) {
    if (pendingAction) {
      return;
    }
    setPendingAction(name);
    const isSavingText = name === 'save' || name === 'publish' || !item;
    const isBodyRequired = name === 'publish' || Boolean(item?.publishedAt);
    const validText = isSavingText && (await validateText({ isBodyRequired }));
    if (validText || !isSavingText) {
      await sendAction({ name, file, version, text: validText });
    }
    setPendingAction(null);
  }

  const conflictSheetProps = {
    onKeep() {
      adoptItem(savedCopy);
      form.reset(getFormValues(savedCopy));
    },
    onReplace: () => runAction({ name: 'save', version: savedCopy.version }),
    onClose: closeConflict,
  };

  return {
    item,
    form,
    text,
    hasUnsavedChanges,
    discardSheetProps,
    savedCopy,
    conflictSheetProps,
    isPreviewing,
    setIsPreviewing,
    pendingAction,
    validateText,
    runAction,
  };
}
