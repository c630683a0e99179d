import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { useTheme } from '../../context/ThemeContext';

/** `children` show what the colleague saved. Either choice also calls `onClose`. */
export function SaveConflictSheet({ onKeep, onReplace, onClose, children }) {
  const { tw } = useTheme();

  function closeAndRun(action) {
    onClose();
    action();
  }

  return (
    <BottomSheet
      isVisible
      title="A colleague saved first"
      message="Keeping their version discards your changes. Replacing it undoes theirs:"
      onClose={onClose}
      footer={
        <>
          <Button
            label="Keep saved version"
            onPress={() => closeAndRun(onKeep)}
          />
          <Button
            label="Replace with mine"
            variant="secondary"
            tone="red"
            onPress={() => closeAndRun(onReplace)}
          />
        </>
      }
    >
      <Card style={tw`gap-3`}>{children}</Card>
    </BottomSheet>
  );
}
