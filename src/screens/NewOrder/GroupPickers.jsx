import { PickerSheet } from '../../components/PickerSheet';
import { SpeciesTile } from '../../components/SpeciesTile';
import { formatSampleType, formatSpecies, SPECIES } from '../../utils/labels';
import { joinDetails } from '../../utils/text';
import { listAnalysisOptions, listSampleTypes } from './catalogueFilters';
import { useGroupEditor } from './useGroupEditor';

/**
 * The sheets that GroupSettings opens. They contain lists, so they are rendered outside the sample list.
 * @param {{openPicker: 'species'|'sampleType'|'analysisCodes'|null}} props
 */
export function GroupPickers({ analyses, openPicker, onClose }) {
  const { group, changeGroup } = useGroupEditor(analyses);
  const { species, sampleType } = group;

  function getPickerProps(field) {
    return {
      isVisible: openPicker === field,
      value: group[field],
      onChange: value => changeGroup({ [field]: value }),
      onClose,
    };
  }

  return (
    <>
      <PickerSheet
        {...getPickerProps('species')}
        isSearchable={false}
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
        options={listAnalysisOptions(analyses, group)}
      />
    </>
  );
}
