import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../context/ServicesContext';

/**
 * `status` is null until it is read. `isActive` is true while the screen is
 * focused and the app is in the foreground.
 */
export function useCameraAccess() {
  const { cameraPermission } = useServices();
  const [status, setStatus] = useState(null);
  const [appState, setAppState] = useState(AppState.currentState);
  const isActive = useIsFocused() && appState !== 'background';

  useEffect(() => {
    const subscription = AppState.addEventListener('change', setAppState);
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    if (!isActive) {
      return;
    }
    cameraPermission.getStatus().then(
      newStatus =>
        // Android reads a refused permission as 'undetermined'.
        setStatus(oldStatus =>
          newStatus === 'undetermined' &&
          ['denied', 'blocked'].includes(oldStatus)
            ? oldStatus
            : newStatus,
        ),
      () => setStatus('unavailable'),
    );
  }, [cameraPermission, isActive]);

  const reportFailure = () => setStatus('unavailable');

  return {
    status,
    isActive,
    reportFailure,
    requestAccess: () =>
      cameraPermission.requestAccess().then(setStatus, reportFailure),
    openSettings: () => cameraPermission.openSettings(),
  };
}
