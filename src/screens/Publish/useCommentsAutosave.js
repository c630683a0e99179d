import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
import { baseApi } from '../../api/baseApi';
import { useSaveCommentsMutation } from '../../api/publicationApi';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useMutationRunner } from '../../hooks/useMutationRunner';

const AUTOSAVE_DELAY_MS = 600;

/**
 * Holds the comments of a `LabOrder` and saves them after a pause in typing.
 * `saveComments` saves at once, and resolves to whether the server has the text.
 */
export function useCommentsAutosave(order) {
  const dispatch = useDispatch();
  const isOffline = useIsOffline();
  const [draft, setDraft] = useState(null);
  const [error, setError] = useState(null);
  const [savedComments, setSavedComments] = useState(order.comments);
  const [sentComments, setSentComments] = useState(null);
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

  // Another user's text replaces a draft that is already saved. Keeping the
  // draft would save it again, and two open screens would alternate forever.
  if (order.comments !== savedComments) {
    setSavedComments(order.comments);
    if (order.comments !== sentComments && draft?.trim() === savedComments) {
      setDraft(null);
      setSentComments(null);
    }
  }

  const comments = draft ?? order.comments;
  const hasUnsavedChanges = isLoading || comments.trim() !== order.comments;

  async function saveComments() {
    if (!hasUnsavedChanges) {
      return true;
    }
    setError(null);
    // Chained, so that an earlier text cannot arrive after a later one.
    lastSaveRef.current = Promise.resolve(lastSaveRef.current).then(
      async () => {
        // An order requested before the save would restore the previous text.
        await dispatch(
          baseApi.util.getRunningQueryThunk('getLabOrder', order.id),
        );
        setSentComments(comments.trim());
        return sendComments({
          orderId: order.id,
          comments: comments.trim(),
          isAmendment: order.amendmentReason !== null,
        });
      },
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
