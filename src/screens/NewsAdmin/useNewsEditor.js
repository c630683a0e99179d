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
import { useToast } from '../../context/ToastContext';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useMutationRunner } from '../../hooks/useMutationRunner';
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

/** `runAction` takes `{ name, file }`, where `name` is a key of OUTCOMES. */
export function useNewsEditor(initialItem) {
  const navigation = useNavigation();
  const { showToast } = useToast();
  const { item, savedText, isTextChanged, changes } =
    useNewsItemChanges(initialItem);
  const form = useForm({
    resolver: valibotResolver(draftSchema),
    defaultValues: savedText,
  });
  const text = useWatch({ control: form.control });
  const hasUnsavedChanges = isTextChanged(text);
  const { discardSheetProps, allowLeaving } =
    useDiscardGuard(hasUnsavedChanges);
  const [isPreviewing, setIsPreviewing] = useState(false);
  const [pendingAction, setPendingAction] = useState(null);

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

  async function runAction({ name, file }) {
    if (pendingAction) {
      return;
    }
    setPendingAction(name);
    const isSavingText = name === 'save' || name === 'publish' || !item;
    const isBodyRequired = name === 'publish' || Boolean(item?.publishedAt);
    const validText = isSavingText && (await validateText({ isBodyRequired }));
    if (validText || !isSavingText) {
      await sendAction({ name, file, text: validText });
    }
    setPendingAction(null);
  }

  return {
    item,
    form,
    text,
    hasUnsavedChanges,
    discardSheetProps,
    isPreviewing,
    setIsPreviewing,
    pendingAction,
    validateText,
    runAction,
  };
}
