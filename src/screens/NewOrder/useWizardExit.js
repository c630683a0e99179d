import {
  StackActions,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import { useState } from 'react';
import { useStore } from 'react-redux';
import {
  draftCleared,
  selectDraft,
  selectHasDraftContent,
  STEP,
  stepOpened,
} from '../../store/orderDraftSlice';

/**
 * Turns Android's back button into a step back, and asks before any other exit
 * discards the draft. Render `<ConfirmSheet {...discardSheetProps} />`.
 *
 * @param {boolean} isSubmitting Blocks every exit until the response has arrived.
 */
export function useWizardExit(isSubmitting) {
  const navigation = useNavigation();
  const { dispatch, getState } = useStore();
  const [blockedAction, setBlockedAction] = useState(null);

  // React Navigation does not block an action twice, so dispatching it again leaves.
  function discardAndLeave(action) {
    setBlockedAction(null);
    dispatch(draftCleared());
    navigation.dispatch(action);
  }

  usePreventRemove(true, ({ data: { action } }) => {
    const { ownerId, step } = selectDraft(getState());
    if (isSubmitting && ownerId !== null) {
      return;
    }
    if (action.type === 'GO_BACK' && step > STEP.farm) {
      dispatch(stepOpened(step - 1));
    } else if (selectHasDraftContent(getState())) {
      setBlockedAction(action);
    } else {
      discardAndLeave(action);
    }
  });

  return {
    closeWizard: () => navigation.dispatch(StackActions.pop()),
    discardSheetProps: {
      isVisible: blockedAction !== null,
      title: 'Discard this order?',
      message: 'Everything you entered here will be deleted.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
      onConfirm: () => discardAndLeave(blockedAction),
      onClose: () => setBlockedAction(null),
    },
  };
}
