import Building from 'lucide-react-native/icons/building';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { useState } from 'react';
import { useListFarmsQuery } from '../api/farmsApi';
import { SpeciesTile } from '../components/SpeciesTile';
import { useAuth } from '../context/AuthContext';
import { ALL_FARMS_SCOPE } from '../store/farmScopeSlice';
import { formatCount } from '../utils/text';

function buildFarmOption(farm) {
  return {
    value: farm.id,
    scope: { businessId: farm.businessId, farmId: farm.id },
    label: farm.name,
    leading: <SpeciesTile species={farm.species[0]} />,
  };
}

function buildClientOptions(farms) {
  return [
    {
      value: null,
      scope: ALL_FARMS_SCOPE,
      label: 'All farms',
      icon: LayoutGrid,
    },
    ...farms.map(buildFarmOption),
  ];
}

/** The option of one business, followed by those of its `farms`. */
function buildBusinessOptions(farms) {
  const [{ businessId, businessName }] = farms;
  return [
    {
      value: businessId,
      scope: { businessId, farmId: null },
      label: businessName,
      subtitle: `Whole business · ${formatCount(farms.length, 'farm')}`,
      icon: Building,
    },
    ...farms.map(farm => ({
      ...buildFarmOption(farm),
      subtitle: businessName,
      keywords: farm.regCode,
    })),
  ];
}

function buildVetOptions(farms) {
  const businessIds = new Set(
    [...farms]
      .sort((a, b) => a.businessName.localeCompare(b.businessName))
      .map(farm => farm.businessId),
  );
  return [
    {
      value: null,
      scope: ALL_FARMS_SCOPE,
      label: 'All businesses',
      icon: LayoutGrid,
    },
    ...[...businessIds].flatMap(businessId =>
      buildBusinessOptions(
        farms.filter(farm => farm.businessId === businessId),
      ),
    ),
  ];
}

/**
 * Picks a `FarmScope`. Render `<PickerSheet {...sheetProps} />`.
 * @param {import('../store/farmScopeSlice').FarmScope} scope
 * @param {(scope: import('../store/farmScopeSlice').FarmScope) => void} onChange
 */
export function useFarmPicker(scope, onChange) {
  const isVet = useAuth().user.role === 'vet';
  const { data: farmList, isError, refetch } = useListFarmsQuery();
  const [isVisible, setIsVisible] = useState(false);

  const farms = farmList?.items ?? [];
  const options = isVet ? buildVetOptions(farms) : buildClientOptions(farms);
  const findOption = value => options.find(option => option.value === value);
  const selectedValue = scope.farmId ?? scope.businessId;
  const fallbackLabel = scope.farmId ? 'One farm' : 'One business';

  return {
    label: findOption(selectedValue)?.label ?? fallbackLabel,
    openPicker() {
      refetch();
      setIsVisible(true);
    },
    sheetProps: {
      isVisible,
      onClose: () => setIsVisible(false),
      message: isError && !farmList ? 'Could not load your farms.' : undefined,
      title: isVet ? 'Business or farm' : 'Farm or site',
      searchPlaceholder: isVet ? 'Search businesses and farms' : 'Search farms',
      ...(isVet && { isSearchable: true }),
      options,
      value: selectedValue,
      onChange: value => onChange(findOption(value).scope),
    },
  };
}
