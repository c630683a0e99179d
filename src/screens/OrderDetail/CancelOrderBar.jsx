import { useState } from 'react';
import { ActionBar } from '../../components/ActionBar';
import { Button } from '../../components/Button';
import { useIsOffline } from '../../hooks/useIsOffline';
import { CANCEL_OFFLINE_NOTE, CancelOrderSheet } from './CancelOrderSheet';

export function CancelOrderBar({ order }) {
  const isOffline = useIsOffline();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <ActionBar note={isOffline && CANCEL_OFFLINE_NOTE}>
        <Button
          label="Cancel order"
          variant="secondary"
          tone="red"
          isDisabled={isOffline}
          onPress={() => setIsSheetVisible(true)}
        />
      </ActionBar>
      <CancelOrderSheet
        order={order}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
