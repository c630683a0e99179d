import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { FieldError } from './FieldError';

/**
 * The caller closes the sheet when the action has succeeded. Other props go to BottomSheet.
 * @param {object} props
 * @param {string} props.confirmLabel
 * @param {() => void} props.onConfirm
 * @param {() => void} props.onClose
 * @param {string} [props.cancelLabel]
 * @param {boolean} [props.isDestructive]
 * @param {boolean} [props.isLoading] Also disables the cancel button, which cannot recall the request.
 * @param {string} [props.error]
 */
export function ConfirmSheet({
  confirmLabel,
  onConfirm,
  onClose,
  cancelLabel = 'Go back',
  isDestructive = false,
  isLoading = false,
  error,
  ...sheetProps
}) {
  return (
    <BottomSheet
      onClose={onClose}
      footer={
        <>
          <FieldError message={error} />
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            isLoading={isLoading}
            onPress={() => onConfirm()}
          />
          <Button
            label={cancelLabel}
            variant="secondary"
            isDisabled={isLoading}
            onPress={onClose}
          />
        </>
      }
      {...sheetProps}
    />
  );
}
