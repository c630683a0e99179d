import TestTubes from 'lucide-react-native/icons/test-tubes';
import { EmptyState } from '../../components/EmptyState';
import { NoBusinessesState } from '../Businesses/NoBusinessesState';

/** @param {{hasNoFarms: boolean, children?: import('react').ReactNode}} props `children` is shown only to a user who can order. */
export function NoOrdersState({ hasNoFarms, children }) {
  if (hasNoFarms) {
    return <NoBusinessesState />;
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
