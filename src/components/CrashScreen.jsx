import { NavigationContext } from '@react-navigation/native';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useContext, useEffect } from 'react';
import { useServices } from '../context/ServicesContext';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';
import { ScrollScreen } from './ScrollScreen';

const TITLE = 'This screen stopped working';

/**
 * The fallback of an ErrorBoundary, inside or outside a navigator.
 * @param {{onRetry: () => void}} props
 */
export function CrashScreen({ onRetry }) {
  const { splashScreen } = useServices();
  const navigation = useContext(NavigationContext);
  useAnnouncement(TITLE);

  // A navigator that throws on its first render never hides the splash screen.
  useEffect(() => {
    splashScreen.hide();
  }, [splashScreen]);

  return (
    <Screen>
      <ScreenHeader
        title="Zebu Lab"
        leading={navigation?.canGoBack() ? 'back' : 'none'}
      />
      <ScrollScreen role="alert">
        <EmptyState
          icon={TriangleAlert}
          title={TITLE}
          message="What you had already saved or sent is safe. If this keeps happening, tell the lab."
          action={{ label: 'Try again', icon: RotateCw, onPress: onRetry }}
        />
      </ScrollScreen>
    </Screen>
  );
}
