import { useListFarmsQuery } from '../../api/farmsApi';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';

/** True for a veterinarian without an active link. False until the farms have loaded. */
export function useHasNoFarms() {
  const { data: farmList, refetch } = useListFarmsQuery();
  useRefetchOnFocus(refetch);
  return farmList?.items.length === 0;
}
