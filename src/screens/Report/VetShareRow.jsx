import { useSetShareMutation } from '../../api/reportSharesApi';
import { SwitchRow } from '../../components/SwitchRow';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useMutationRunner } from '../../hooks/useMutationRunner';

/** @param {{reportId: string, share: object}} props `share` is a `VetShare`. */
export function VetShareRow({ reportId, share }) {
  const isOffline = useIsOffline();
  const [setShare, { isLoading }] = useMutationRunner(useSetShareMutation());
  const accessText = share.isShared ? 'Can read this report' : 'Not shared';
  return (
    <SwitchRow
      title={share.vetName}
      subtitle={isLoading ? 'Saving…' : accessText}
      value={share.isShared}
      isDisabled={isOffline || isLoading}
      onValueChange={isShared =>
        setShare({ reportId, vetUserId: share.vetUserId, isShared })
      }
    />
  );
}
