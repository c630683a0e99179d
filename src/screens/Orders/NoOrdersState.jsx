import Stethoscope from 'lucide-react-native/icons/stethoscope';
import TestTubes from 'lucide-react-native/icons/test-tubes';
import { EmptyState } from '../../components/EmptyState';

/** @param {{hasNoFarms: boolean, children?: import('react').ReactNode}} props `children` is shown only to a user who can order. */
export function NoOrdersState({ hasNoFarms, children }) {
  if (hasNoFarms) {
    return (
      <EmptyState
        icon={Stethoscope}
        title="No farms yet"
        message="When a client links you to their business, its farms and orders appear here."
      />
    );
  }
  return (
    <EmptyState
      icon={TestTubes}
      title="No orders yet – create your first order"
      message="Choose a farm, add your samples and follow them all the way to the report."
    >
      {children}
    </EmptyState>
  );
}
