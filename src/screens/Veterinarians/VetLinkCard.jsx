import Mail from 'lucide-react-native/icons/mail';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { View } from 'react-native';
import {
  useRevokeVetLinkMutation,
  useUpdateVetLinkMutation,
} from '../../api/vetLinksApi';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { ConfirmedActionButton } from '../../components/ConfirmedActionButton';
import { Divider } from '../../components/Divider';
import { ListRow } from '../../components/ListRow';
import { useTheme } from '../../context/ThemeContext';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useMutationRunner } from '../../hooks/useMutationRunner';
import { formatShortDate } from '../../utils/dates';
import { AutoShareSwitch } from './AutoShareSwitch';

const STATUS_BADGES = {
  active: { label: 'Active', tone: 'green' },
  invited: { label: 'Pending', tone: 'amber' },
};

function buildRevocationTexts({ status, vetName, email }) {
  return status === 'active'
    ? {
        label: 'Unlink',
        title: 'Unlink this veterinarian?',
        message: `${vetName} will no longer see your orders or shared reports, or order for you. Their orders that you have not approved are cancelled. Inviting them again restores none of this.`,
        confirmLabel: 'Unlink veterinarian',
        successMessage: 'Veterinarian unlinked',
      }
    : {
        label: 'Withdraw',
        title: 'Withdraw the invitation?',
        message: `${email} will no longer be able to accept it.`,
        confirmLabel: 'Withdraw invitation',
        successMessage: 'Invitation withdrawn',
      };
}

export function VetLinkCard({ link }) {
  const { tw } = useTheme();
  const isOffline = useIsOffline();
  const revokeMutation = useRevokeVetLinkMutation();
  const [updateLink, { isLoading }] = useMutationRunner(
    useUpdateVetLinkMutation(),
  );
  const name = link.vetName ?? link.email;

  return (
    <Card role="group" aria-label={name} style={tw`py-1`}>
      {link.status === 'active' ? (
        <ListRow icon={Stethoscope} title={name} subtitle={link.email} />
      ) : (
        <ListRow
          icon={Mail}
          iconTone="amber"
          title={name}
          subtitle={`Invited ${formatShortDate(link.createdAt)}`}
        />
      )}
      <Divider />
      <AutoShareSwitch
        value={link.autoShare}
        isDisabled={isOffline || isLoading}
        onValueChange={autoShare => updateLink({ linkId: link.id, autoShare })}
      />
      <Divider />
      <View style={tw`flex-row flex-wrap items-center justify-between gap-x-3`}>
        <Badge {...STATUS_BADGES[link.status]} />
        <ConfirmedActionButton
          argument={link.id}
          mutation={revokeMutation}
          texts={buildRevocationTexts(link)}
          variant="link"
          tone="red"
        />
      </View>
    </Card>
  );
}
