import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import { useState } from 'react';
import { useSignOutOtherDevicesMutation } from '../../api/meApi';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ListRow } from '../../components/ListRow';
import { useToast } from '../../context/ToastContext';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useMutationRunner } from '../../hooks/useMutationRunner';

export function SignOutOthersRow() {
  const { showToast } = useToast();
  const isOffline = useIsOffline();
  const [isConfirming, setIsConfirming] = useState(false);
  const closeSheet = () => setIsConfirming(false);
  const [signOutOthers, { isLoading }] = useMutationRunner(
    useSignOutOtherDevicesMutation(),
    {
      onSuccess() {
        closeSheet();
        showToast({ tone: 'success', message: 'Other devices signed out' });
      },
      onError: closeSheet,
    },
  );

  return (
    <>
      <ListRow
        icon={MonitorSmartphone}
        title="Other devices"
        subtitle={
          isOffline
            ? 'Signing them out needs a connection'
            : 'Sign out everywhere else'
        }
        isDisabled={isOffline}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        title="Sign out other devices?"
        message="You stay signed in on this phone. If you lost a device, remove its passkey too."
        confirmLabel="Sign out other devices"
        isDestructive
        isLoading={isLoading}
        onConfirm={signOutOthers}
        onClose={closeSheet}
      />
    </>
  );
}
