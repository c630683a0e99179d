import { useSelector } from 'react-redux';

import { selectIsOffline } from '../store/networkSlice';

export function useIsOffline() {
  return useSelector(selectIsOffline);
}
