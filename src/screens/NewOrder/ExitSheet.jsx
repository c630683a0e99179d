import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';

/** Takes the `exitSheetProps` of `useWizardExit`. */
export function ExitSheet({ isVisible, onKeep, onDiscard, onClose }) {
  return (
    <BottomSheet
      isVisible={isVisible}
      title="Finish this order later?"
      message="Keep the draft to continue from Home, even without a connection."
      onClose={onClose}
      footer={
        <>
          <Button label="Keep draft" onPress={onKeep} />
          <Button
            label="Discard"
            variant="secondary"
            tone="red"
            onPress={onDiscard}
          />
        </>
      }
    />
  );
}
