import { useState } from 'react';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { PickerSheet } from '../../components/PickerSheet';
import { SpeciesSelector } from '../../components/SpeciesSelector';
import { SpeciesTile } from '../../components/SpeciesTile';
import { useTheme } from '../../context/ThemeContext';
import { useToast } from '../../context/ToastContext';
import {
  activeGroupChanged,
  buildErrorKey,
  selectActiveGroup,
} from '../../store/orderDraftSlice';
import {
  formatCategory,
  formatSampleType,
  formatSpecies,
  SPECIES,
} from '../../utils/labels';
import { joinDetails } from '../../utils/text';
import { SettingRow } from './SettingRow';
import {
  formatTurnaround,
  getAnalysisName,
  listCompatibleAnalyses,
  listSampleTypes,
  removeIncompatibleChoices,
} from './catalogueFilters';
import { useDraftError } from './useDraftField';

function buildAnalysisOption({ code, name, category, turnaroundDays }) {
  return {
    value: code,
    label: name,
    subtitle: joinDetails(
      formatCategory(category),
      formatTurnaround(turnaroundDays),
    ),
    keywords: code,
  };
}

/** The species, sample type and analyses of the active group. */
export function GroupSettings({ farmSpecies, analyses }) {
  const { tw } = useTheme();
  const { showToast } = useToast();
  const dispatch = useDispatch();
  const group = useSelector(selectActiveGroup);
  const sampleTypeError = useDraftError(buildErrorKey(group.id, 'sampleType'));
  const analysesError = useDraftError(buildErrorKey(group.id, 'analysisCodes'));
  const [openPicker, setOpenPicker] = useState(null);
  const { species, sampleType, analysisCodes } = group;
  const speciesOptions = [...new Set([...farmSpecies, species])];
  const getName = code => getAnalysisName(analyses, code);

  function changeGroup(changes) {
    const changedGroup = removeIncompatibleChoices(analyses, {
      ...group,
      ...changes,
    });
    dispatch(activeGroupChanged(changedGroup));
    const removedCodes = (changes.analysisCodes ?? analysisCodes).filter(
      code => !changedGroup.analysisCodes.includes(code),
    );
    if (removedCodes.length > 0) {
      showToast({
        message: `Not offered for these samples, so removed: ${removedCodes.map(getName).join(', ')}`,
      });
    }
  }

  function getPickerProps(field) {
    return {
      isVisible: openPicker === field,
      value: group[field],
      onChange: value => changeGroup({ [field]: value }),
      onClose: () => setOpenPicker(null),
    };
  }

  return (
    <Card style={tw`pb-1`}>
      <View style={tw`pb-3`}>
        <SpeciesSelector
          options={speciesOptions}
          value={species}
          onChange={value => changeGroup({ species: value })}
        />
        <Button
          label="Other species"
          variant="link"
          onPress={() => setOpenPicker('species')}
          style={tw`absolute -top-5 right-0 min-h-12 pt-3`}
        />
      </View>
      <SettingRow
        label="Sample type"
        error={sampleTypeError}
        onPress={() => setOpenPicker('sampleType')}
      >
        {sampleType && (
          <AppText weight="semibold">{formatSampleType(sampleType)}</AppText>
        )}
      </SettingRow>
      <SettingRow
        label="Analyses"
        error={analysesError}
        onPress={() =>
          setOpenPicker(sampleType ? 'analysisCodes' : 'sampleType')
        }
      >
        {analysisCodes.length > 0 &&
          analysisCodes.map(code => (
            <Badge key={code} label={getName(code)} tone="primary" />
          ))}
      </SettingRow>
      <PickerSheet
        {...getPickerProps('species')}
        title="Species"
        options={SPECIES.map(value => ({
          value,
          label: formatSpecies(value),
          leading: <SpeciesTile species={value} size={36} />,
        }))}
      />
      <PickerSheet
        {...getPickerProps('sampleType')}
        title="Sample type"
        emptyMessage="The lab offers no analyses for this species."
        options={listSampleTypes(analyses, species).map(value => ({
          value,
          label: formatSampleType(value),
        }))}
      />
      <PickerSheet
        {...getPickerProps('analysisCodes')}
        isMultiple
        isSearchable
        title="Analyses"
        message={joinDetails(
          formatSpecies(species),
          sampleType && formatSampleType(sampleType),
        )}
        searchPlaceholder="Search analyses"
        emptyMessage="The lab offers no analyses for this sample type."
        options={listCompatibleAnalyses(analyses, group).map(
          buildAnalysisOption,
        )}
      />
    </Card>
  );
}
