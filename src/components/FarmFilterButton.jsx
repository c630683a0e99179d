import ChevronDown from 'lucide-react-native/icons/chevron-down';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { useListFarmsQuery } from '../api/farmsApi';
import { useAuth } from '../context/AuthContext';
import { useTheme } from '../context/ThemeContext';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { PickerSheet } from './PickerSheet';
import { SpeciesTile } from './SpeciesTile';
import { Touchable } from './Touchable';

const ALL_FARMS_OPTION = { value: null, label: 'All farms', icon: LayoutGrid };

/**
 * Picks one of a customer's farms.
 * @param {{farmId?: string|null, onChange: (farmId: string|null) => void}} props A null `farmId` means all farms.
 */
export function FarmFilterButton({ farmId = null, onChange, style }) {
  const { tw } = useTheme();
  const { user } = useAuth();
  const { data: farmList, isError, refetch } = useListFarmsQuery();
  const [isPickerVisible, setIsPickerVisible] = useState(false);

  const options = [
    ALL_FARMS_OPTION,
    ...(farmList?.items ?? []).map(farm => ({
      value: farm.id,
      label: farm.name,
      subtitle: user.role === 'client' ? undefined : farm.businessName,
      leading: <SpeciesTile species={farm.species[0]} />,
    })),
  ];
  const label =
    options.find(option => option.value === farmId)?.label ?? 'One farm';
  const tone = farmId ? 'primary' : 'ink';

  function openPicker() {
    refetch();
    setIsPickerVisible(true);
  }

  return (
    <>
      <Touchable
        aria-label={`Filter by farm: ${label}`}
        onPress={openPicker}
        style={[
          tw.style(
            'min-h-11 flex-row items-center gap-2 rounded-xl px-3',
            farmId ? 'bg-primary-tint' : 'bg-background',
          ),
          style,
        ]}
      >
        <Icon icon={MapPin} tone={farmId ? 'primary' : 'muted'} size={18} />
        <AppText
          weight="medium"
          tone={tone}
          numberOfLines={1}
          style={tw`shrink grow`}
        >
          {label}
        </AppText>
        <Icon icon={ChevronDown} tone={tone} size={18} />
      </Touchable>
      <PickerSheet
        isVisible={isPickerVisible}
        onClose={() => setIsPickerVisible(false)}
        title="Farm or site"
        message={
          isError && !farmList ? 'Could not load your farms.' : undefined
        }
        searchPlaceholder="Search farms"
        options={options}
        value={farmId}
        onChange={onChange}
      />
    </>
  );
}
