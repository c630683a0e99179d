import KeyRound from 'lucide-react-native/icons/key-round';
import { useRemovePasskeyMutation } from '../../api/passkeysApi';
import { Card } from '../../components/Card';
import { ConfirmedActionButton } from '../../components/ConfirmedActionButton';
import { ListRow } from '../../components/ListRow';
import { useTheme } from '../../context/ThemeContext';
import { formatShortDate, formatShortDateTime } from '../../utils/dates';

const REMOVAL_TEXTS = {
  label: 'Remove',
  title: 'Remove this passkey?',
  message:
    'It will no longer sign you in, on any device. You can still sign in with a code by e-mail.',
  confirmLabel: 'Remove passkey',
  successMessage: 'Passkey removed',
};

export function PasskeyCard({ passkey }) {
  const { tw } = useTheme();
  const removal = useRemovePasskeyMutation();
  const usageText = passkey.lastUsedAt
    ? `Last used ${formatShortDateTime(passkey.lastUsedAt)}`
    : 'Not used yet';
  return (
    <Card style={tw`py-1`}>
      <ListRow
        icon={KeyRound}
        title={passkey.name}
        subtitle={`Added ${formatShortDate(passkey.createdAt)}\n${usageText}`}
        trailing={
          <ConfirmedActionButton
            variant="link"
            tone="red"
            argument={passkey.id}
            mutation={removal}
            texts={REMOVAL_TEXTS}
          />
        }
      />
    </Card>
  );
}
