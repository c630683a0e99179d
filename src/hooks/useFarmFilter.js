import { useNavigation, useRoute } from '@react-navigation/native';
import { useAuth } from '../context/AuthContext';
import { useFarmScope } from './useFarmScope';

/** The `[scope, setScope]` of a list: the switcher's for a veterinarian, the route's param `farmId` for a client. */
export function useFarmFilter() {
  const navigation = useNavigation();
  const { params } = useRoute();
  const { user } = useAuth();
  const switcherState = useFarmScope();

  if (user.role === 'vet') {
    return switcherState;
  }
  return [
    { businessId: null, farmId: params?.farmId ?? null },
    ({ farmId }) => navigation.setParams({ farmId }),
  ];
}
