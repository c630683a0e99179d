import {
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useMemo } from 'react';
import { renderInErrorBoundary } from '../components/ErrorBoundary';
import { useAuth } from '../context/AuthContext';
import { useServices } from '../context/ServicesContext';
import { useTheme } from '../context/ThemeContext';
import { BusinessSetupScreen } from '../screens/Onboarding/BusinessSetupScreen';
import { RegistrationScreen } from '../screens/Onboarding/RegistrationScreen';
import { AccountLoadingScreen } from '../screens/SignIn/AccountLoadingScreen';
import { SignInScreen } from '../screens/SignIn/SignInScreen';
import { VerifyCodeScreen } from '../screens/SignIn/VerifyCodeScreen';
import { buildNavigationTheme } from '../theme/navigationTheme';
import { RoleTabs } from './RoleTabs';
import { getRoutesForRole } from './routes';
import { getStatusBarStyle } from './statusBarStyle';
import { useDeepLinks } from './useDeepLinks';
import { useSessionReturn } from './useSessionReturn';

const Stack = createNativeStackNavigator();

const SIGNED_OUT_ROUTES = [
  { name: 'SignIn', component: SignInScreen },
  { name: 'VerifyCode', component: VerifyCodeScreen },
  { name: 'Registration', component: RegistrationScreen },
];

/** The first route is the initial one. A route that leaves this list is unmounted. */
function getStackRoutes({ hasSession, user }) {
  if (!hasSession) {
    return SIGNED_OUT_ROUTES;
  }
  if (!user) {
    return [{ name: 'AccountLoading', component: AccountLoadingScreen }];
  }
  if (user.role === 'client' && !user.business) {
    return [{ name: 'BusinessSetup', component: BusinessSetupScreen }];
  }
  return [
    { name: 'Tabs', component: RoleTabs },
    ...getRoutesForRole(user.role).screens,
  ];
}

export function RootNavigator() {
  const auth = useAuth();
  const theme = useTheme();
  const { pushService, splashScreen } = useServices();
  const navigationTheme = useMemo(() => buildNavigationTheme(theme), [theme]);
  const navigationRef = useNavigationContainerRef();
  const routes = getStackRoutes(auth);
  const tabsUser = routes[0].name === 'Tabs' ? auth.user : null;
  const sessionReturnProps = useSessionReturn(tabsUser?.id ?? null);
  useDeepLinks(navigationRef, tabsUser?.role ?? null);

  useEffect(() => {
    if (!auth.hasSession) {
      pushService.clearNotifications();
    }
  }, [auth.hasSession, pushService]);

  return (
    <NavigationContainer
      key={tabsUser?.id}
      ref={navigationRef}
      theme={navigationTheme}
      {...sessionReturnProps}
      onReady={() => splashScreen.hide()}
    >
      <Stack.Navigator
        screenOptions={({ route }) => ({
          headerShown: false,
          statusBarStyle: getStatusBarStyle(route, theme.isDark),
        })}
        screenLayout={renderInErrorBoundary}
      >
        {routes.map(({ name, component, options }) => (
          <Stack.Screen
            key={name}
            name={name}
            component={component}
            options={options}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
