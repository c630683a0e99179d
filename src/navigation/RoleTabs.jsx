import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { renderInErrorBoundary } from '../components/ErrorBoundary';
import { useAuth } from '../context/AuthContext';
import { NotificationAlerts } from '../screens/Notifications/NotificationAlerts';
import { PasskeyOffer } from '../screens/Passkeys/PasskeyOffer';
import { CUSTOMER_ROLES } from './roles';
import { getRoutesForRole } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator();

export function RoleTabs() {
  const { user } = useAuth();
  const { tabs } = getRoutesForRole(user.role);

  return (
    <>
      <Tab.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={renderInErrorBoundary}
        tabBar={props => <TabBar tabs={tabs} {...props} />}
      >
        {tabs.map(({ name, component, options }) => (
          <Tab.Screen
            key={name}
            name={name}
            component={component}
            options={options}
          />
        ))}
      </Tab.Navigator>
      {CUSTOMER_ROLES.includes(user.role) && <NotificationAlerts />}
      <PasskeyOffer />
    </>
  );
}
