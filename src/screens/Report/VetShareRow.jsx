import { useSetShareMutation } from '../../api/reportSharesApi';
import { ListRow } from '../../components/ListRow';
import { SwitchRow } from '../../components/SwitchRow';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useMutationRunner } from '../../hooks/useMutationRunner';

/**
 * @param {object} props
 * @param {string} props.reportId
 * @param {object} props.share A `VetShare`.
 * @param {boolean} props.isDraft
 * @param {() => void} props.onOpenVeterinarians
 */
export function VetShareRow({ reportId, share, isDraft, onOpenVeterinarians }) {
  const isOffline = useIsOffline();
  const [setShare, { isLoading }] = useMutationRunner(useSetShareMutation());

  // Removing the share would not end this access, so the row has no switch.
  if (share.isAutoShared) {
    return (
      <ListRow
        title={share.vetName}
        subtitle="Can read the results, because auto-share is on. Change it in Veterinarians."
        onPress={onOpenVeterinarians}
      />
    );
  }

  const sharedText = isDraft ? 'Can read the results' : 'Can read this report';
  const accessText = share.isShared ? sharedText : 'Not shared';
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
