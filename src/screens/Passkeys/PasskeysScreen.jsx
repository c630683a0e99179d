import KeyRound from 'lucide-react-native/icons/key-round';
import Plus from 'lucide-react-native/icons/plus';
import {
  DEVICE_ERROR_REASONS,
  useListPasskeysQuery,
} from '../../api/passkeysApi';
import { ActionBar } from '../../components/ActionBar';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollScreen } from '../../components/ScrollScreen';
import { useIsOffline } from '../../hooks/useIsOffline';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { PasskeyCard } from './PasskeyCard';
import { useAddPasskey } from './useAddPasskey';
import { usePasskeySupport } from './usePasskeySupport';

const EXPLANATION =
  'A passkey signs you in with your face, fingerprint or screen lock. Codes still work too.';

function useDisabledReason() {
  const { hasDeviceSupport, hasServerSupport } = usePasskeySupport();
  const isOffline = useIsOffline();
  if (hasDeviceSupport === false) {
    return DEVICE_ERROR_REASONS.unsupported;
  }
  if (hasServerSupport === false) {
    return 'This lab does not offer passkeys.';
  }
  return isOffline ? 'Changes need a connection.' : null;
}

export function PasskeysScreen() {
  const query = useListPasskeysQuery();
  const pullToRefresh = usePullToRefresh(query.refetch);
  const disabledReason = useDisabledReason();
  const [addPasskey, { isLoading }] = useAddPasskey();

  function renderContent({ items: passkeys }) {
    return (
      <>
        <ScrollScreen {...pullToRefresh}>
          {passkeys.length === 0 ? (
            <EmptyState
              icon={KeyRound}
              title="No passkeys yet"
              message={EXPLANATION}
            />
          ) : (
            <AppText tone="muted">{EXPLANATION}</AppText>
          )}
          {passkeys.map(passkey => (
            <PasskeyCard key={passkey.id} passkey={passkey} />
          ))}
        </ScrollScreen>
        <ActionBar note={disabledReason}>
          <Button
            label="Add a passkey"
            icon={Plus}
            isDisabled={disabledReason !== null}
            isLoading={isLoading}
            onPress={() => addPasskey()}
          />
        </ActionBar>
      </>
    );
  }

  return (
    <Screen>
      <ScreenHeader title="Passkeys" />
      <QueryView query={query}>{renderContent}</QueryView>
    </Screen>
  );
}
