import { AppText } from '../../components/AppText';
import { Screen } from '../../components/Screen';
import { ScrollScreen } from '../../components/ScrollScreen';
import { SectionHeader } from '../../components/SectionHeader';
import { TabHeader } from '../../components/TabHeader';
import { useAuth } from '../../context/AuthContext';
import { useServices } from '../../context/ServicesContext';
import { useTheme } from '../../context/ThemeContext';
import { AccountLinks } from './AccountLinks';
import { AccountSettings } from './AccountSettings';
import { IdentityCard } from './IdentityCard';
import { NotificationSettings } from './NotificationSettings';
import { SignOutButton } from './SignOutButton';
import { ThemeSelector } from './ThemeSelector';

export function ProfileScreen() {
  const { tw } = useTheme();
  const { user } = useAuth();
  const { config } = useServices();

  return (
    <Screen>
      <TabHeader title="Profile" />
      <ScrollScreen>
        <IdentityCard user={user} />
        {user.role !== 'lab' && (
          <>
            <AccountLinks />
            <NotificationSettings />
          </>
        )}
        <SectionHeader title="Account" />
        <AccountSettings />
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
