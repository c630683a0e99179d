import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { ListRow } from '../../components/ListRow';
import { SpeciesTile } from '../../components/SpeciesTile';
import { useTheme } from '../../context/ThemeContext';
import { formatSampleType, formatSpecies } from '../../utils/labels';
import { formatCount, joinDetails } from '../../utils/text';
import { getAnalysisName } from './catalogueFilters';

const PREVIEW_ROW_COUNT = 3;

export function GroupSummary({ group, rows, analyses }) {
  const { tw } = useTheme();
  const hiddenCount = rows.length - PREVIEW_ROW_COUNT;
  const repeatCount = rows.filter(row => row.repeatedTubeLabel).length;
  return (
    <>
      <ListRow
        leading={<SpeciesTile species={group.species} />}
        title={joinDetails(
          formatSpecies(group.species),
          formatSampleType(group.sampleType),
        )}
        subtitle={joinDetails(
          formatCount(rows.length, 'sample'),
          repeatCount > 0 && formatCount(repeatCount, 'repeated ID'),
        )}
        style={tw`py-0`}
      />
      <View style={tw`my-1 flex-row flex-wrap gap-1.5`}>
        {group.analysisCodes.map(code => (
          <Badge
            key={code}
            label={getAnalysisName(analyses, code)}
            tone="primary"
          />
        ))}
      </View>
      {rows.slice(0, PREVIEW_ROW_COUNT).map(row => (
        <View key={row.id} style={tw`flex-row items-center gap-2`}>
          <AppText isMono variant="caption" tone="muted" style={tw`min-w-8`}>
            {row.tubeLabel}
          </AppText>
          <AppText style={tw`flex-1`}>{row.animalRef}</AppText>
        </View>
      ))}
      {hiddenCount > 0 && (
        <AppText
          variant="caption"
          tone="muted"
        >{`and ${hiddenCount} more`}</AppText>
      )}
    </>
  );
}
