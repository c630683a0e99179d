import { useState } from 'react';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useToast } from '../../context/ToastContext';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useMutationRunner } from '../../hooks/useMutationRunner';

/**
 * Runs `mutation` with `linkId` after a confirmation. Other props go to Button.
 * @param {object} props
 * @param {{label: string, title: string, message: string, confirmLabel: string, successMessage: string}} props.texts
 */
export function EndLinkButton({ linkId, mutation, texts, ...buttonProps }) {
  const { label, successMessage, ...sheetTexts } = texts;
  const { showToast } = useToast();
  const isOffline = useIsOffline();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [endLink, { isLoading }] = useMutationRunner(mutation, {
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
        onConfirm={() => endLink(linkId)}
        onClose={() => setIsSheetVisible(false)}
        {...sheetTexts}
      />
    </>
  );
}
