import UserCheck from 'lucide-react-native/icons/user-check';
import UserX from 'lucide-react-native/icons/user-x';
import { useState } from 'react';
import { View } from 'react-native';
import { useSetStaffMemberActiveMutation } from '../../api/staffApi';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Divider } from '../../components/Divider';
import { ListRow } from '../../components/ListRow';
import { useAuth } from '../../context/AuthContext';
import { useTheme } from '../../context/ThemeContext';
import { useToast } from '../../context/ToastContext';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useMutationRunner } from '../../hooks/useMutationRunner';

const DEACTIVATION_TEXTS = {
  label: 'Deactivate',
  consequence:
    'is signed out on every device and can no longer sign in. Their results and reports stay, and you can reactivate them later.',
};
const REACTIVATION_TEXTS = {
  label: 'Reactivate',
  consequence: 'can sign in again, and see every order and result.',
};

export function StaffCard({ member }) {
  const { id, displayName, email, active } = member;
  const { tw } = useTheme();
  const { user } = useAuth();
  const { showToast } = useToast();
  const isOffline = useIsOffline();
  const [isConfirming, setIsConfirming] = useState(false);
  // Chosen when the sheet opens, so that a refresh cannot invert the action.
  const [shouldActivate, setShouldActivate] = useState(false);
  const [setActive, { isLoading }] = useMutationRunner(
    useSetStaffMemberActiveMutation(),
    {
      onSuccess() {
        setIsConfirming(false);
        const outcome = shouldActivate ? 'reactivated' : 'deactivated';
        showToast({ tone: 'success', message: `${displayName} ${outcome}` });
      },
      onError: () => setIsConfirming(false),
    },
  );
  const sheetTexts = shouldActivate ? REACTIVATION_TEXTS : DEACTIVATION_TEXTS;

  function openSheet() {
    setShouldActivate(!active);
    setIsConfirming(true);
  }

  return (
    <Card role="group" aria-label={displayName} style={tw`py-1`}>
      <ListRow
        icon={active ? UserCheck : UserX}
        iconTone={active ? 'primary' : 'muted'}
        title={displayName}
        subtitle={email}
      />
      <Divider />
      <View
        style={tw`min-h-12 flex-row flex-wrap content-center items-center justify-between gap-x-3`}
      >
        <Badge
          label={active ? 'Active' : 'Deactivated'}
          tone={active ? 'green' : 'muted'}
        />
        {id === user.id ? (
          <Badge label="You" tone="primary" />
        ) : (
          <Button
            label={(active ? DEACTIVATION_TEXTS : REACTIVATION_TEXTS).label}
            variant="link"
            tone={active ? 'red' : 'primary'}
            isDisabled={isOffline}
            onPress={openSheet}
          />
        )}
      </View>
      <ConfirmSheet
        isVisible={isConfirming}
        title={`${sheetTexts.label} this account?`}
        message={`${displayName} ${sheetTexts.consequence}`}
        confirmLabel={`${sheetTexts.label} account`}
        isDestructive={!shouldActivate}
        isLoading={isLoading}
        onConfirm={() => setActive({ userId: id, active: shouldActivate })}
        onClose={() => setIsConfirming(false)}
      />
    </Card>
  );
}
