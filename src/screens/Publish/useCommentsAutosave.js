import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useSaveCommentsMutation } from '../../api/publicationApi';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useMutationRunner } from '../../hooks/useMutationRunner';

const AUTOSAVE_DELAY_MS = 600;

/**
 * Holds the comments of a `LabOrder` and saves them after a pause in typing.
 * `saveComments` saves at once, and resolves to whether the server has the text.
 */
export function useCommentsAutosave(order) {
  const isOffline = useIsOffline();
  const [draft, setDraft] = useState(null);
  const [error, setError] = useState(null);
  const lastSaveRef = useRef(null);
  const [sendComments, { isLoading }] = useMutationRunner(
    useSaveCommentsMutation(),
    {
      onError(saveError) {
        setError(saveError);
        return true;
      },
    },
  );

  const comments = draft ?? order.comments;
  const hasUnsavedChanges = isLoading || comments.trim() !== order.comments;

  async function saveComments() {
    if (!hasUnsavedChanges) {
      return true;
    }
    setError(null);
    // Chained, so that an earlier text cannot arrive after a later one.
    lastSaveRef.current = Promise.resolve(lastSaveRef.current).then(() =>
      sendComments({ orderId: order.id, comments: comments.trim() }),
    );
    return !(await lastSaveRef.current).error;
  }

  const handleTimeout = useEffectEvent(saveComments);
  const isSaveDue = hasUnsavedChanges && !isLoading && !isOffline && !error;
  useEffect(() => {
    if (!isSaveDue) {
      return undefined;
    }
    const timeoutId = setTimeout(() => handleTimeout(), AUTOSAVE_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [isSaveDue, comments]);

  function changeComments(text) {
    setDraft(text);
    setError(null);
  }

  return {
    comments,
    changeComments,
    saveComments,
    hasUnsavedChanges,
    isSaveBlocked: hasUnsavedChanges && (isOffline || error !== null),
    error: hasUnsavedChanges ? error : null,
  };
}
