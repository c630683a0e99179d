import { useListFarmsQuery } from '../../api/farmsApi';

/** True for a veterinarian without an active link. False until the farms have loaded. */
export function useHasNoFarms() {
  const { data: farmList } = useListFarmsQuery(undefined, {
    refetchOnMountOrArgChange: false,
  });
  return farmList?.items.length === 0;
}
