import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider, useDispatch, useSelector } from 'react-redux';
import { ErrorBoundary } from './components/ErrorBoundary';
import { AuthProvider } from './context/AuthContext';
import { ServicesContext } from './context/ServicesContext';
import { ThemeProvider } from './context/ThemeContext';
import { ToastProvider } from './context/ToastContext';
import { useLiveEvents } from './hooks/useLiveEvents';
import { RootNavigator } from './navigation/RootNavigator';
import { createStore } from './store/createStore';
import { subscribeToNetwork } from './store/networkSlice';
import { selectThemePreference } from './store/preferencesSlice';
import { selectIsSessionRestored } from './store/sessionSlice';

/** Renders nothing, under the splash screen, until the saved theme and session are read. */
function RestoredApp() {
  const dispatch = useDispatch();
  const isSessionRestored = useSelector(selectIsSessionRestored);
  const themePreference = useSelector(selectThemePreference);

  // Rehydration replaces the whole state, so the subscription starts after it.
  useEffect(
    () => (isSessionRestored ? dispatch(subscribeToNetwork()) : undefined),
    [dispatch, isSessionRestored],
  );
  useLiveEvents();

  if (!isSessionRestored) {
    return null;
  }
  return (
    <ThemeProvider preference={themePreference}>
      <ErrorBoundary>
        <ToastProvider>
          <AuthProvider>
            <RootNavigator />
          </AuthProvider>
        </ToastProvider>
      </ErrorBoundary>
    </ThemeProvider>
  );
}

/** @param {{services: import('./context/ServicesContext').Services}} props */
export function App({ services }) {
  const [store] = useState(() => createStore(services));

  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <KeyboardProvider>
              <RestoredApp />
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </Provider>
    </ServicesContext>
  );
}
