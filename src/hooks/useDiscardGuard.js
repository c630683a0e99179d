import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';

/**
 * Asks before a screen with unsaved input is left by any back action or gesture.
 * Render `<ConfirmSheet {...discardSheetProps} />`, and call `allowLeaving()`
 * before navigating away after a save.
 */
export function useDiscardGuard(hasUnsavedChanges) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  const isLeavingAllowedRef = useRef(false);

  // React Navigation does not block an action twice, so dispatching it again leaves.
  usePreventRemove(hasUnsavedChanges, ({ data: { action } }) => {
    if (isLeavingAllowedRef.current) {
      navigation.dispatch(action);
    } else {
      setBlockedAction(action);
    }
  });

  function allowLeaving() {
    isLeavingAllowedRef.current = true;
  }

  function handleDiscard() {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  }

  const discardSheetProps = {
    isVisible: blockedAction !== null,
    title: 'Discard your changes?',
    message: 'What you entered has not been saved.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    isDestructive: true,
    onConfirm: handleDiscard,
    onClose: () => setBlockedAction(null),
  };

  return { discardSheetProps, allowLeaving };
}
