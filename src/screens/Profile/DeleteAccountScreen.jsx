import { Fragment, useState } from 'react';
import { useDispatch } from 'react-redux';
import { useDeleteAccountMutation } from '../../api/meApi';
import { ActionBar } from '../../components/ActionBar';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Divider } from '../../components/Divider';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollScreen } from '../../components/ScrollScreen';
import { useAuth } from '../../context/AuthContext';
import { useTheme } from '../../context/ThemeContext';
import { useToast } from '../../context/ToastContext';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useMutationRunner } from '../../hooks/useMutationRunner';
import { signedOut } from '../../store/sessionSlice';
import { DELETION_EFFECTS } from './deletionEffects';

export function DeleteAccountScreen() {
  const { tw } = useTheme();
  const { user } = useAuth();
  const { showToast } = useToast();
  const dispatch = useDispatch();
  const isOffline = useIsOffline();
  const [isConfirming, setIsConfirming] = useState(false);
  const [deleteAccount, { isLoading, error, reset }] = useMutationRunner(
    useDeleteAccountMutation(),
    {
      onSuccess() {
        dispatch(signedOut());
        showToast({ tone: 'success', message: 'Your account was deleted' });
      },
      // The sheet shows the error.
      onError: () => true,
    },
  );

  function openSheet() {
    reset();
    setIsConfirming(true);
  }

  return (
    <Screen>
      <ScreenHeader title="Delete account" />
      <ScrollScreen>
        <AppText>
          This cannot be undone. A new account with the same address starts
          empty.
        </AppText>
        <Card style={tw`py-1`}>
          {DELETION_EFFECTS[user.role].map((effect, index) => (
            <Fragment key={effect.title}>
              {index > 0 && <Divider />}
              <ListRow {...effect} style={tw`items-start`} />
            </Fragment>
          ))}
        </Card>
      </ScrollScreen>
      <ActionBar note={isOffline && 'Deleting needs a connection.'}>
        <Button
          label="Delete my account"
          variant="danger"
          isDisabled={isOffline}
          onPress={openSheet}
        />
      </ActionBar>
      <ConfirmSheet
        isVisible={isConfirming}
        title="Delete your account?"
        message={`The account of ${user.email} will be deleted for good.`}
        confirmLabel="Yes, delete it"
        cancelLabel="Keep my account"
        isDestructive
        isLoading={isLoading}
        error={error?.reason}
        onConfirm={deleteAccount}
        onClose={() => setIsConfirming(false)}
      />
    </Screen>
  );
}
