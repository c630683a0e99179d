import { useState } from 'react';
import {
  useDeleteNewsItemMutation,
  usePublishNewsItemMutation,
  useRemoveNewsImageMutation,
  useSaveNewsItemMutation,
  useUnpublishNewsItemMutation,
  useUploadNewsImageMutation,
} from '../../api/newsApi';

const EMPTY_TEXT = { title: '', body: '' };

function getText({ title, body, version }) {
  return { title, body, version };
}

/**
 * The stored item, which is null until the first save, and the requests that
 * change it. Each function of `changes` resolves to `{ data }` or `{ error }`.
 */
export function useNewsItemChanges(initialItem) {
  const [item, setItem] = useState(initialItem);
  // The text that the edit started from. `item` may already hold a colleague's newer text.
  const [savedText, setSavedText] = useState(
    getText(initialItem ?? EMPTY_TEXT),
  );
  const [saveItem] = useSaveNewsItemMutation();
  const [publishItem] = usePublishNewsItemMutation();
  const [unpublishItem] = useUnpublishNewsItemMutation();
  const [deleteItem] = useDeleteNewsItemMutation();
  const [uploadImage] = useUploadNewsImageMutation();
  const [removeImage] = useRemoveNewsImageMutation();

  function isTextChanged({ title, body }) {
    return title.trim() !== savedText.title || body.trim() !== savedText.body;
  }

  function adoptItem(savedItem) {
    setItem(savedItem);
    setSavedText(getText(savedItem));
  }

  async function trackResult(request) {
    const result = await request;
    if (result.data) {
      setItem(result.data);
    } else if (result.error?.status === 404) {
      // A colleague deleted the item, so the next save creates a new draft.
      setItem(null);
      setSavedText(EMPTY_TEXT);
    }
    return result;
  }

  async function saveText(text, version = savedText.version) {
    if (item && !isTextChanged(text)) {
      return { data: item };
    }
    const result = await trackResult(
      saveItem({ newsItemId: item?.id, ...text, version }),
    );
    if (result.data) {
      adoptItem(result.data);
    }
    return result;
  }

  const changes = {
    save: ({ text, version }) => saveText(text, version),
    async publish({ text }) {
      const saved = await saveText(text);
      return saved.error ? saved : trackResult(publishItem(saved.data.id));
    },
    async uploadImage({ text, file }) {
      const saved = item ? { data: item } : await saveText(text);
      return saved.error
        ? saved
        : trackResult(uploadImage({ newsItemId: saved.data.id, file }));
    },
    removeImage: () => trackResult(removeImage(item.id)),
    unpublish: () => trackResult(unpublishItem(item.id)),
    delete: () => trackResult(deleteItem(item.id)),
  };

  return { item, isTextChanged, adoptItem, changes };
}
