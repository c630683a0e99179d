import { useNavigation } from '@react-navigation/native';
import Mail from 'lucide-react-native/icons/mail';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { groupLinks, useListVetLinksQuery } from '../api/vetLinksApi';
import { useAuth } from '../context/AuthContext';
import { useTheme } from '../context/ThemeContext';
import { AppText } from './AppText';
import { EmptyState } from './EmptyState';

/** Tells a veterinarian without an active link to answer an invitation, or how to get one. */
export function NoFarmsState() {
  const { tw } = useTheme();
  const { user } = useAuth();
  const navigation = useNavigation();
  const { data: linkList } = useListVetLinksQuery();
  const { invitations } = groupLinks(linkList?.items ?? []);

  if (invitations.length === 0) {
    return (
      <EmptyState
        icon={Stethoscope}
        title="No farms yet"
        message="Ask your client to open Veterinarians in their Zebu Lab app and invite this address:"
      >
        <AppText selectable weight="semibold" style={tw`text-center`}>
          {user.email}
        </AppText>
      </EmptyState>
    );
  }
  const hasSeveral = invitations.length > 1;
  const businessNames = invitations.map(link => link.businessName).join(', ');
  return (
    <EmptyState
      icon={Mail}
      title={hasSeveral ? 'You have invitations' : 'You have an invitation'}
      message={`${businessNames} invited you. Their farms and orders appear once you accept.`}
      action={{
        label: hasSeveral ? 'View invitations' : 'View invitation',
        onPress: () => navigation.navigate('Businesses'),
      }}
    />
  );
}
