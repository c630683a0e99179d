import TestTubes from 'lucide-react-native/icons/test-tubes';
import { EmptyState } from '../../components/EmptyState';
import { NoFarmsState } from '../../components/NoFarmsState';

/** @param {{hasNoFarms: boolean, children?: import('react').ReactNode}} props `children` is shown only to a user who can order. */
export function NoOrdersState({ hasNoFarms, children }) {
  if (hasNoFarms) {
    return <NoFarmsState />;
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
