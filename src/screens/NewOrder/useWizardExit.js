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
 * Turns Android's back button into a step back, and asks on any other exit
 * whether to keep the draft. Render `<ExitSheet {...exitSheetProps} />`.
 *
 * @param {boolean} isSubmitting Blocks every exit until the response has arrived.
 */
export function useWizardExit(isSubmitting) {
  const navigation = useNavigation();
  const { dispatch, getState } = useStore();
  const [blockedAction, setBlockedAction] = useState(null);

  // React Navigation does not block an action twice, so dispatching it again leaves.
  function leaveWizard(action) {
    setBlockedAction(null);
    navigation.dispatch(action);
  }

  function discardAndLeave(action) {
    dispatch(draftCleared());
    leaveWizard(action);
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
    exitSheetProps: {
      isVisible: blockedAction !== null,
      onKeep: () => leaveWizard(blockedAction),
      onDiscard: () => discardAndLeave(blockedAction),
      onClose: () => setBlockedAction(null),
    },
  };
}
