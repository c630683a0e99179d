import { useState } from 'react';
import { useIsOffline } from '../hooks/useIsOffline';
import { Button } from './Button';
import { ConfirmedActionSheet } from './ConfirmedActionSheet';

/**
 * Opens a ConfirmedActionSheet for `mutation` and `argument`, and is disabled offline.
 * Other props go to Button.
 * @param {object} props
 * @param {{label: string, title: string, message: string, confirmLabel: string, successMessage: string}} props.texts
 */
export function ConfirmedActionButton({
  mutation,
  argument,
  texts: { label, ...sheetTexts },
  ...buttonProps
}) {
  const isOffline = useIsOffline();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <Button
        label={label}
        isDisabled={isOffline}
        onPress={() => setIsSheetVisible(true)}
        {...buttonProps}
      />
      <ConfirmedActionSheet
        isVisible={isSheetVisible}
        mutation={mutation}
        argument={argument}
        onClose={() => setIsSheetVisible(false)}
        {...sheetTexts}
      />
    </>
  );
}
