import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { farmsApi } from '../api/farmsApi';
import { useAuth } from '../context/AuthContext';
import {
  ALL_FARMS_SCOPE,
  farmScopeSelected,
  isFarmInScope,
  selectFarmScope,
} from '../store/farmScopeSlice';

/**
 * The `[scope, setScope]` of a veterinarian's switcher, shared by all screens.
 * A scope that matches none of the loaded farms is reset to all farms.
 */
export function useFarmScope() {
  const dispatch = useDispatch();
  const userId = useAuth().user.id;
  const scope = useSelector(state => selectFarmScope(state, userId));
  const { data: farmList } = farmsApi.endpoints.listFarms.useQueryState();
  const isStale =
    scope.businessId !== null &&
    farmList !== undefined &&
    !farmList.items.some(farm => isFarmInScope(farm, scope));

  useEffect(() => {
    if (isStale) {
      dispatch(farmScopeSelected({ userId, scope: ALL_FARMS_SCOPE }));
    }
  }, [dispatch, isStale, userId]);

  return [
    isStale ? ALL_FARMS_SCOPE : scope,
    nextScope => dispatch(farmScopeSelected({ userId, scope: nextScope })),
  ];
}
