import Mail from 'lucide-react-native/icons/mail';
import { View } from 'react-native';
import {
  useAcceptInvitationMutation,
  useDeclineInvitationMutation,
} from '../../api/vetLinksApi';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ConfirmedActionButton } from '../../components/ConfirmedActionButton';
import { ListRow } from '../../components/ListRow';
import { useTheme } from '../../context/ThemeContext';
import { useToast } from '../../context/ToastContext';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useMutationRunner } from '../../hooks/useMutationRunner';
import { formatShortDate } from '../../utils/dates';
import { joinDetails } from '../../utils/text';

export function InvitationCard({ link }) {
  const { tw } = useTheme();
  const { showToast } = useToast();
  const isOffline = useIsOffline();
  const declineMutation = useDeclineInvitationMutation();
  const [acceptInvitation, { isLoading }] = useMutationRunner(
    useAcceptInvitationMutation(),
    {
      onSuccess: () =>
        showToast({ tone: 'success', message: 'Invitation accepted' }),
    },
  );

  return (
    <Card role="group" aria-label={link.businessName} style={tw`pt-1`}>
      <ListRow
        icon={Mail}
        iconTone="violet"
        title={link.businessName}
        subtitle={joinDetails(
          `From ${link.ownerName}`,
          formatShortDate(link.createdAt),
        )}
      />
      <AppText variant="caption" tone="muted">
        {isOffline
          ? 'Accepting or declining needs a connection.'
          : 'Accept to follow their orders and place new ones for their approval.'}
      </AppText>
      <View style={tw`mt-3 flex-row flex-wrap gap-3`}>
        <ConfirmedActionButton
          argument={link.id}
          mutation={declineMutation}
          texts={{
            label: 'Decline',
            title: 'Decline the invitation?',
            message: `To work with ${link.businessName} later, you will need a new invitation.`,
            confirmLabel: 'Decline invitation',
            successMessage: 'Invitation declined',
          }}
          variant="secondary"
          size="medium"
          style={tw`grow`}
        />
        <Button
          label="Accept"
          size="medium"
          isDisabled={isOffline}
          isLoading={isLoading}
          onPress={() => acceptInvitation(link.id)}
          style={tw`grow`}
        />
      </View>
    </Card>
  );
}
