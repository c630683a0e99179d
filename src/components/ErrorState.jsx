import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Lock from 'lucide-react-native/icons/lock';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { isAccessDenied, isUnreachable } from '../api/errors';
import { EmptyState } from './EmptyState';
import { ScrollScreen } from './ScrollScreen';

const NOT_FOUND_STATUS = 404;

function describeError(error) {
  if (isUnreachable(error)) {
    return {
      icon: CloudOff,
      title: error.reason,
      message: 'Check your connection and try again.',
    };
  }
  if (error.status === NOT_FOUND_STATUS) {
    return {
      icon: Lock,
      title: error.reason.replace(/\.$/, ''),
      message: 'It may have been removed, or is no longer shared with you.',
    };
  }
  return isAccessDenied(error)
    ? { icon: Lock, title: 'Not available', message: error.reason }
    : { icon: CircleAlert, title: 'Could not load', message: error.reason };
}

/** @param {{error: import('../api/errors').ApiError, onRetry: () => void}} props */
export function ErrorState({ error, onRetry }) {
  return (
    <ScrollScreen role="alert">
      <EmptyState
        {...describeError(error)}
        action={{ label: 'Retry', icon: RotateCw, onPress: () => onRetry() }}
      />
    </ScrollScreen>
  );
}
