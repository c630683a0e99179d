import { useNavigation } from '@react-navigation/native';
import Mail from 'lucide-react-native/icons/mail';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { useTheme } from '../../context/ThemeContext';

/** @param {{invitations: object[]}} props At least one of a veterinarian's open invitations. */
export function InvitationPrompt({ invitations }) {
  const { tw } = useTheme();
  const navigation = useNavigation();
  return (
    <Card style={tw`py-0.5`}>
      <ListRow
        icon={Mail}
        iconTone="violet"
        title={
          invitations.length === 1
            ? `${invitations[0].businessName} invited you`
            : `${invitations.length} businesses invited you`
        }
        subtitle="Accept to order for their farms."
        onPress={() => navigation.navigate('Businesses')}
      />
    </Card>
  );
}
