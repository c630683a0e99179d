import { useNavigation } from '@react-navigation/native';
import Building from 'lucide-react-native/icons/building';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { ListRow } from '../../components/ListRow';
import { useAuth } from '../../context/AuthContext';
import { useTheme } from '../../context/ThemeContext';
import { formatCount, joinDetails } from '../../utils/text';

/** The rows that lead to a client's veterinarians and farms, or to a veterinarian's businesses. */
export function HomeLinks({ activeLinks, invitations, farmCount }) {
  const { tw } = useTheme();
  const { user } = useAuth();
  const navigation = useNavigation();
  const linkSummary = joinDetails(
    activeLinks.length > 0 && `${activeLinks.length} linked`,
    invitations.length > 0 && formatCount(invitations.length, 'invitation'),
  );

  return (
    <Card style={tw`py-0.5`}>
      {user.role === 'vet' ? (
        <ListRow
          icon={Building}
          title="Businesses"
          subtitle={linkSummary || 'Invitations arrive here.'}
          onPress={() => navigation.navigate('Businesses')}
        />
      ) : (
        <>
          <ListRow
            icon={Stethoscope}
            title={linkSummary ? 'Veterinarians' : 'Invite your veterinarian'}
            subtitle={linkSummary || 'They can order for you. You approve.'}
            onPress={() => navigation.navigate('Veterinarians')}
          />
          <Divider />
          <ListRow
            icon={Building}
            title="Business and farms"
            subtitle={formatCount(farmCount, 'farm or site', 'farms and sites')}
            onPress={() => navigation.navigate('Business')}
          />
        </>
      )}
    </Card>
  );
}
