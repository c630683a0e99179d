import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useAuth } from '../../context/AuthContext';
import { selectHasDraftContent } from '../../store/orderDraftSlice';

const MESSAGE =
  'Orders and reports saved on this phone are removed. They stay in your account.';
const DRAFT_WARNING = 'The order that you have not sent yet is deleted.';

/** Asks for confirmation first. Props go to Button. */
export function SignOutButton(buttonProps) {
  const { signOut } = useAuth();
  const hasDraft = useSelector(selectHasDraftContent);
  const [isConfirming, setIsConfirming] = useState(false);
  const [isSigningOut, setIsSigningOut] = useState(false);

  function handleConfirm() {
    setIsSigningOut(true);
    signOut();
  }

  return (
    <>
      <Button
        label="Sign out"
        icon={LogOut}
        onPress={() => setIsConfirming(true)}
        {...buttonProps}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        title="Sign out?"
        message={hasDraft ? `${DRAFT_WARNING} ${MESSAGE}` : MESSAGE}
        confirmLabel="Yes, sign out"
        cancelLabel="Stay signed in"
        isDestructive
        isLoading={isSigningOut}
        onConfirm={handleConfirm}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
