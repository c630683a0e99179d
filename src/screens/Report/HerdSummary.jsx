import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { useTheme } from '../../context/ThemeContext';
import { FLAG_TONES } from '../../theme/tones';
import { formatEnumValue } from '../../utils/labels';
import { joinDetails } from '../../utils/text';
import { countOutcomes } from './reportRows';
import { formatReference } from './resultText';

function formatAnalyte({ analyteName, unit }) {
  return analyteName.includes(unit) ? analyteName : `${analyteName} (${unit})`;
}

/** The counts of a herd test, and the analyte, unit and reference that its rows share with `herdResult`. */
export function HerdSummary({ samples, herdResult }) {
  const { tw } = useTheme();
  return (
    <>
      <View style={tw`flex-row flex-wrap gap-x-3 gap-y-2`}>
        {countOutcomes(samples).map(({ outcome, count }) => (
          <View key={outcome} accessible style={tw`min-w-16 grow`}>
            <AppText variant="display" tone={FLAG_TONES[outcome] ?? 'muted'}>
              {count}
            </AppText>
            <AppText variant="caption" tone="muted">
              {formatEnumValue(outcome)}
            </AppText>
          </View>
        ))}
      </View>
      {herdResult.resultType === 'numeric' && (
        <AppText variant="caption" tone="muted">
          {joinDetails(
            formatAnalyte(herdResult),
            formatReference(herdResult) || 'No reference range',
          )}
        </AppText>
      )}
    </>
  );
}
