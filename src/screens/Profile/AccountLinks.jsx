import { useNavigation } from '@react-navigation/native';
import Building from 'lucide-react-native/icons/building';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { ListRow } from '../../components/ListRow';
import { useAuth } from '../../context/AuthContext';
import { useTheme } from '../../context/ThemeContext';

export function AccountLinks() {
  const { tw } = useTheme();
  const { user } = useAuth();
  const navigation = useNavigation();

  return (
    <Card style={tw`py-1`}>
      {user.business ? (
        <>
          <ListRow
            icon={Building}
            title="Business and farms"
            subtitle={user.business.name}
            onPress={() => navigation.navigate('Business')}
          />
          <Divider />
          <ListRow
            icon={Stethoscope}
            title="Veterinarians"
            subtitle="Who can order and read reports"
            onPress={() => navigation.navigate('Veterinarians')}
          />
        </>
      ) : (
        <ListRow
          icon={Building}
          title="Businesses"
          subtitle="Your clients and invitations"
          onPress={() => navigation.navigate('Businesses')}
        />
      )}
    </Card>
  );
}
