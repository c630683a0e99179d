import { getFocusedRouteNameFromRoute } from '@react-navigation/native';

// These screens draw the brand gradient or the camera behind the status bar.
const DARK_BACKGROUND_ROUTE_NAMES = ['SignIn', 'VerifyCode', 'Receive'];

/**
 * Returns the `statusBarStyle` option of a stack route. React Native's `StatusBar`
 * component cannot replace it: it has no effect in a build with the iOS 27 SDK.
 */
export function getStatusBarStyle(route, isDarkTheme) {
  const routeName = getFocusedRouteNameFromRoute(route) ?? route.name;
  return isDarkTheme || DARK_BACKGROUND_ROUTE_NAMES.includes(routeName)
    ? 'light'
    : 'dark';
}
