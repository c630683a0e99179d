import { useState } from 'react';
import { Button } from './Button';
import { useToast } from '../context/ToastContext';
import { useIsOffline } from '../hooks/useIsOffline';
import { useMutationRunner } from '../hooks/useMutationRunner';
import { ConfirmSheet } from './ConfirmSheet';

/**
 * Runs `mutation` with `argument` after a destructive confirmation, and is disabled offline.
 * Other props go to Button.
 * @param {object} props
 * @param {{label: string, title: string, message: string, confirmLabel: string, successMessage: string}} props.texts
 */
export function ConfirmedActionButton({
  mutation,
  argument,
  texts,
  ...buttonProps
}) {
  const { label, successMessage, ...sheetTexts } = texts;
  const { showToast } = useToast();
  const isOffline = useIsOffline();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [runMutation, { isLoading }] = useMutationRunner(mutation, {
    onSuccess() {
      setIsSheetVisible(false);
      showToast({ tone: 'success', message: successMessage });
    },
    onError: () => setIsSheetVisible(false),
  });

  return (
    <>
      <Button
        label={label}
        isDisabled={isOffline}
        onPress={() => setIsSheetVisible(true)}
        {...buttonProps}
      />
      <ConfirmSheet
        isVisible={isSheetVisible}
        isDestructive
        isLoading={isLoading}
        onConfirm={() => runMutation(argument)}
        onClose={() => setIsSheetVisible(false)}
        {...sheetTexts}
      />
    </>
  );
}
