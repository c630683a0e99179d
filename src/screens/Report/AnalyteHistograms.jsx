import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Histogram } from '../../components/charts/Histogram';
import { useTheme } from '../../context/ThemeContext';
import { formatSpecies } from '../../utils/labels';
import { formatCount, joinDetails } from '../../utils/text';
import { formatNameWithUnit } from './resultText';

function formatUnplotted({ label, count, flag }) {
  return `${label} (${formatCount(count, 'sample')}, ${flag ?? 'no flag'})`;
}

/** The histograms of an `AnalyteSummary`, each with the values that have no position on its axis. */
export function AnalyteHistograms({ analyte: { name, histograms } }) {
  const { tw } = useTheme();
  return histograms.map((histogram, index) => {
    const { unit, species, referenceText, bins, unplotted } = histogram;
    const title = formatNameWithUnit(name, unit);
    return (
      <View key={index} style={tw`gap-1`}>
        {bins.length > 0 && <Histogram name={title} histogram={histogram} />}
        <AppText variant="caption" tone="muted">
          {joinDetails(
            histograms.length > 1 && species.map(formatSpecies).join(', '),
            title,
            referenceText
              ? `Reference: ${referenceText}`
              : 'No reference range',
          )}
        </AppText>
        {unplotted.length > 0 && (
          <AppText variant="caption" weight="medium">
            {bins.length > 0 && 'Not in the chart: '}
            {unplotted.map(formatUnplotted).join('; ')}
          </AppText>
        )}
      </View>
    );
  });
}
