import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useMemo, useRef, useState, useSyncExternalStore } from 'react';
import { useDispatch } from 'react-redux';
import { saveResultEntry } from '../../api/resultsApi';
import { createDraftStore } from './createDraftStore';

/**
 * Holds the unsaved values of an order. Any back action, and `dispatchAfterSave(action)`,
 * saves them first, and asks through `discardSheetProps` if one is refused.
 */
export function useResultDrafts(orderId, sheetCache) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const draftStore = useMemo(
    () =>
      createDraftStore(entry =>
        dispatch(saveResultEntry(orderId, entry, sheetCache)),
      ),
    [dispatch, orderId, sheetCache],
  );
  const drafts = useSyncExternalStore(
    draftStore.subscribe,
    draftStore.getDrafts,
  );
  const [blockedAction, setBlockedAction] = useState(null);
  const latestActionRef = useRef(null);

  async function dispatchAfterSave(action) {
    latestActionRef.current = action;
    const isSaved = await draftStore.saveAll();
    // Repeated presses during a slow save navigate once.
    if (latestActionRef.current !== action || !navigation.isFocused()) {
      return;
    }
    if (isSaved) {
      navigation.dispatch(action);
    } else {
      setBlockedAction(action);
    }
  }

  // React Navigation does not block an action twice, so dispatching it again leaves.
  usePreventRemove(drafts.size > 0, ({ data }) =>
    dispatchAfterSave(data.action),
  );

  function handleDiscard() {
    setBlockedAction(null);
    draftStore.discardAll();
    navigation.dispatch(blockedAction);
  }

  const discardSheetProps = {
    isVisible: blockedAction !== null,
    title: 'Discard unsaved values?',
    message: 'The values marked in red could not be saved.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    isDestructive: true,
    onConfirm: handleDiscard,
    onClose: () => setBlockedAction(null),
  };

  return { drafts, draftStore, dispatchAfterSave, discardSheetProps };
}
