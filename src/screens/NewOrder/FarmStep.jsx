import { useState } from 'react';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { ActionBar } from '../../components/ActionBar';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FieldError } from '../../components/FieldError';
import { NoFarmsState } from '../../components/NoFarmsState';
import { PickerList } from '../../components/PickerList';
import { ScrollScreen } from '../../components/ScrollScreen';
import { SectionHeader } from '../../components/SectionHeader';
import { SpeciesTile } from '../../components/SpeciesTile';
import { useAuth } from '../../context/AuthContext';
import { useTheme } from '../../context/ThemeContext';
import { useFarmScope } from '../../hooks/useFarmScope';
import { isFarmInScope } from '../../store/farmScopeSlice';
import { farmSelected, STEP, stepOpened } from '../../store/orderDraftSlice';
import { formatSpecies } from '../../utils/labels';
import { joinDetails } from '../../utils/text';
import { useDraftError, useDraftField } from './useDraftField';

export function FarmStep({ farms }) {
  const { tw } = useTheme();
  const { user } = useAuth();
  const dispatch = useDispatch();
  const farmId = useDraftField('farmId');
  const error = useDraftError('farmId');
  const findFarm = id => farms.find(farm => farm.id === id);
  const [scope] = useFarmScope();
  const [isScopeIgnored, setIsScopeIgnored] = useState(false);
  const scopedFarms = farms.filter(farm => isFarmInScope(farm, scope));
  const selectedFarm =
    farmId === null && scopedFarms.length === 1
      ? scopedFarms[0]
      : findFarm(farmId);
  // A resumed draft can have a farm outside the scope.
  const listedFarms = isScopeIgnored
    ? farms
    : farms.filter(farm => isFarmInScope(farm, scope) || farm.id === farmId);

  function handleContinue() {
    dispatch(farmSelected(selectedFarm));
    dispatch(stepOpened(STEP.samples));
  }

  if (farms.length === 0) {
    return (
      <ScrollScreen>
        <NoFarmsState />
      </ScrollScreen>
    );
  }

  const options = listedFarms.map(farm => ({
    value: farm.id,
    label: farm.name,
    subtitle: joinDetails(
      user.role === 'vet' && farm.businessName,
      farm.species.map(formatSpecies).join(', '),
      farm.regCode,
    ),
    leading: <SpeciesTile species={farm.species[0]} />,
  }));

  return (
    <>
      <View style={tw`flex-1 gap-3 p-4`}>
        <SectionHeader title="Where are the samples from?" />
        <FieldError message={error} />
        <Card style={tw`shrink gap-1 px-5 py-2`}>
          <PickerList
            options={options}
            value={selectedFarm?.id}
            searchPlaceholder="Search farms and sites"
            onChange={id => dispatch(farmSelected(findFarm(id)))}
          />
        </Card>
        {listedFarms.length < farms.length && (
          <Button
            label="Show all farms"
            variant="link"
            size="medium"
            onPress={() => setIsScopeIgnored(true)}
          />
        )}
      </View>
      <ActionBar note={!selectedFarm && 'Choose a farm or site.'}>
        <Button
          label="Continue"
          isDisabled={!selectedFarm}
          onPress={handleContinue}
        />
      </ActionBar>
    </>
  );
}
