import { AppText } from '../../components/AppText';
import { useIsOffline } from '../../hooks/useIsOffline';

/** Says why `NewOrderButton` is disabled. Renders nothing while online. */
export function OfflineOrderNote({ style }) {
  const isOffline = useIsOffline();
  return (
    isOffline && (
      <AppText variant="caption" tone="muted" style={style}>
        A new order needs a connection.
      </AppText>
    )
  );
}
