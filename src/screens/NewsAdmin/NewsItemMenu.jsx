import Ellipsis from 'lucide-react-native/icons/ellipsis';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { ActionSheet } from '../../components/ActionSheet';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { IconButton } from '../../components/IconButton';
import { useIsOffline } from '../../hooks/useIsOffline';

export function NewsItemMenu({ editor: { item, pendingAction, runAction } }) {
  const isOffline = useIsOffline();
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  const availability = {
    isDisabled: isOffline,
    subtitle: isOffline ? 'This needs a connection.' : undefined,
  };

  function buildConfirmationProps(name) {
    return {
      isVisible: openSheet === name,
      isDestructive: true,
      isLoading: pendingAction === name,
      onClose: closeSheet,
      async onConfirm() {
        await runAction({ name });
        closeSheet();
      },
    };
  }

  return (
    <>
      <IconButton
        icon={Ellipsis}
        label="More actions"
        size={48}
        isDisabled={pendingAction !== null}
        onPress={() => setOpenSheet('menu')}
      />
      <ActionSheet
        isVisible={openSheet === 'menu'}
        title="Article"
        actions={[
          item.publishedAt && {
            label: 'Unpublish',
            icon: EyeOff,
            onPress: () => setOpenSheet('unpublish'),
            ...availability,
          },
          {
            label: 'Delete',
            icon: Trash,
            isDestructive: true,
            onPress: () => setOpenSheet('delete'),
            ...availability,
          },
        ]}
        onClose={closeSheet}
      />
      <ConfirmSheet
        title="Unpublish this article?"
        message="It becomes a draft that only lab staff can see."
        confirmLabel="Unpublish article"
        {...buildConfirmationProps('unpublish')}
      />
      <ConfirmSheet
        title="Delete this article?"
        message="Its text and image are deleted for everyone. This cannot be undone."
        confirmLabel="Delete article"
        {...buildConfirmationProps('delete')}
      />
    </>
  );
}
