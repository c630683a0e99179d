import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { SpeciesSelector } from '../../components/SpeciesSelector';
import { useTheme } from '../../context/ThemeContext';
import { buildErrorKey } from '../../store/orderDraftSlice';
import { formatSampleType } from '../../utils/labels';
import { SettingRow } from './SettingRow';
import { getAnalysisName } from './catalogueFilters';
import { useDraftError } from './useDraftField';
import { useGroupEditor } from './useGroupEditor';

/** The species, sample type and analyses of the active group. `onOpenPicker` receives the field's name. */
export function GroupSettings({ farmSpecies, analyses, onOpenPicker }) {
  const { tw } = useTheme();
  const { group, changeGroup } = useGroupEditor(analyses);
  const sampleTypeError = useDraftError(buildErrorKey(group.id, 'sampleType'));
  const analysesError = useDraftError(buildErrorKey(group.id, 'analysisCodes'));
  const { species, sampleType, analysisCodes } = group;
  const speciesOptions = [...new Set([...farmSpecies, species])];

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
          onPress={() => onOpenPicker('species')}
          style={tw`absolute -top-5.5 right-0 min-h-12 pb-0 pt-4`}
        />
      </View>
      <SettingRow
        label="Sample type"
        error={sampleTypeError}
        onPress={() => onOpenPicker('sampleType')}
      >
        {sampleType && (
          <AppText weight="semibold">{formatSampleType(sampleType)}</AppText>
        )}
      </SettingRow>
      <SettingRow
        label="Analyses"
        error={analysesError}
        onPress={() =>
          onOpenPicker(sampleType ? 'analysisCodes' : 'sampleType')
        }
      >
        {analysisCodes.length > 0 &&
          analysisCodes.map(code => (
            <Badge
              key={code}
              label={getAnalysisName(analyses, code)}
              tone="primary"
            />
          ))}
      </SettingRow>
    </Card>
  );
}
