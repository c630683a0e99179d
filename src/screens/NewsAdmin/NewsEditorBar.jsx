import { useState } from 'react';
import { ActionBar } from '../../components/ActionBar';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useIsOffline } from '../../hooks/useIsOffline';

export function NewsEditorBar({ editor }) {
  const { item, hasUnsavedChanges, pendingAction, runAction } = editor;
  const isOffline = useIsOffline();
  const [isConfirming, setIsConfirming] = useState(false);
  const isPublished = Boolean(item?.publishedAt);

  function getNote() {
    if (isOffline) {
      return 'Saving needs a connection.';
    }
    if (!isPublished) {
      return null;
    }
    return hasUnsavedChanges
      ? 'Readers see your changes as soon as you save.'
      : 'No unsaved changes.';
  }

  async function requestPublication() {
    if (await editor.validateText({ isBodyRequired: true })) {
      setIsConfirming(true);
    }
  }

  function confirmPublication() {
    setIsConfirming(false);
    runAction({ name: 'publish' });
  }

  return (
    <>
      <ActionBar note={getNote()}>
        <Button
          label={isPublished ? 'Save changes' : 'Save draft'}
          variant={isPublished ? 'primary' : 'secondary'}
          isDisabled={isOffline || (isPublished && !hasUnsavedChanges)}
          isLoading={pendingAction === 'save'}
          onPress={() => runAction({ name: 'save' })}
        />
        {!isPublished && (
          <Button
            label="Publish"
            isDisabled={isOffline || pendingAction === 'uploadImage'}
            isLoading={pendingAction === 'publish'}
            onPress={requestPublication}
          />
        )}
      </ActionBar>
      <ConfirmSheet
        isVisible={isConfirming}
        title="Publish this article?"
        message="Every client and veterinarian will see it at the top of News."
        confirmLabel="Publish now"
        onConfirm={confirmPublication}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
