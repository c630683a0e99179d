import { useEffect, useState } from 'react';
import { useListPasskeysQuery } from '../../api/passkeysApi';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useServices } from '../../context/ServicesContext';
import { useAddPasskey } from './useAddPasskey';
import { usePasskeySupport } from './usePasskeySupport';

// Kept per installation, so that storage names no user after a sign-out.
const OFFER_DONE_KEY = 'isPasskeyOfferDone';

function OfferSheet({ onDone }) {
  const { hasServerSupport } = usePasskeySupport();
  const { data } = useListPasskeysQuery(undefined, { skip: !hasServerSupport });
  const [addPasskey, { isLoading }] = useAddPasskey(onDone);
  const passkeyCount = data?.items.length;

  // Otherwise, removing the last passkey would open the offer.
  useEffect(() => {
    if (passkeyCount > 0) {
      onDone();
    }
  }, [passkeyCount, onDone]);

  return (
    <ConfirmSheet
      isVisible={passkeyCount === 0}
      title="Sign in faster next time"
      message="With a passkey you sign in with your face, fingerprint or screen lock, and don’t wait for a code. You can also add one later in Profile."
      confirmLabel="Add a passkey"
      cancelLabel="Not now"
      isLoading={isLoading}
      onConfirm={addPasskey}
      onClose={onDone}
    />
  );
}

/** Offers a passkey once, to a signed-in user who has none. */
export function PasskeyOffer() {
  const { keyValueStore } = useServices();
  const [isPending, setIsPending] = useState(false);

  useEffect(() => {
    keyValueStore.getItem(OFFER_DONE_KEY).then(value => setIsPending(!value));
  }, [keyValueStore]);

  function finishOffer() {
    setIsPending(false);
    keyValueStore.setItem(OFFER_DONE_KEY, 'true');
  }

  return isPending && <OfferSheet onDone={finishOffer} />;
}
