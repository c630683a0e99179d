import Building from 'lucide-react-native/icons/building';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScrollScreen } from '../../components/ScrollScreen';
import { SectionHeader } from '../../components/SectionHeader';
import { TabHeader } from '../../components/TabHeader';
import { useAuth } from '../../context/AuthContext';
import { useServices } from '../../context/ServicesContext';
import { useTheme } from '../../context/ThemeContext';
import { IdentityCard } from './IdentityCard';
import { SignOutButton } from './SignOutButton';
import { ThemeSelector } from './ThemeSelector';

export function ProfileScreen({ navigation }) {
  const { tw } = useTheme();
  const { user } = useAuth();
  const { config } = useServices();

  return (
    <Screen>
      <TabHeader title="Profile" />
      <ScrollScreen>
        <IdentityCard user={user} />
        {user.business && (
          <Card style={tw`py-1`}>
            <ListRow
              icon={Building}
              title="Business and farms"
              subtitle={user.business.name}
              onPress={() => navigation.navigate('Business')}
            />
          </Card>
        )}
        <SectionHeader title="Theme" />
        <ThemeSelector />
        <SignOutButton variant="secondary" tone="red" style={tw`mt-3`} />
        <AppText variant="caption" tone="muted" style={tw`text-center`}>
          {`Zebu Lab ${config.appVersion}`}
        </AppText>
      </ScrollScreen>
    </Screen>
  );
}
