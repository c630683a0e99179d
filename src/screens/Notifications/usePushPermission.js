import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../../context/ServicesContext';

/**
 * `state` is null until it is known. It is read again on focus and on return
 * from the system settings.
 */
export function usePushPermission() {
  const { pushService } = useServices();
  const [state, setState] = useState(null);

  useFocusEffect(
    useCallback(() => {
      const readState = () => pushService.permissionState().then(setState);
      readState();
      const subscription = AppState.addEventListener('change', readState);
      return () => subscription.remove();
    }, [pushService]),
  );

  return {
    state,
    request: () => pushService.requestPermission().then(setState),
    openSettings: () => pushService.openSettings(),
  };
}
