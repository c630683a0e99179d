import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { FlagBadge } from '../../components/FlagBadge';
import { useTheme } from '../../context/ThemeContext';
import { formatFlag } from '../../utils/labels';

function ResultRow({ result }) {
  const { tw } = useTheme();
  const { analyteName, value, unit, flag, notTestedReason } = result;
  const isValueInBadge = flag !== null && value === formatFlag(flag);
  // A numeric analyte may hold words, such as "Not detected", which take no unit.
  const hasUnit = unit !== '' && /\d/.test(value);
  return (
    <View style={tw`flex-row flex-wrap items-center gap-x-2 gap-y-0.5`}>
      <AppText style={tw`shrink grow basis-20 text-[14px]`}>
        {analyteName}
      </AppText>
      <View style={tw`max-w-full flex-row flex-wrap items-center gap-x-2`}>
        {value !== null && !isValueInBadge && (
          <AppText weight="semibold" style={tw`shrink`}>
            {value}
            {hasUnit && (
              <AppText variant="caption" tone="muted">{` ${unit}`}</AppText>
            )}
          </AppText>
        )}
        {value === null ? (
          <Badge label="Not tested" />
        ) : (
          <FlagBadge flag={flag} />
        )}
      </View>
      {value === null && (
        <AppText variant="caption" tone="muted" style={tw`w-full`}>
          {notTestedReason}
        </AppText>
      )}
    </View>
  );
}

/** The results of one analysis of one sample. */
export function ProvisionalResults({ analysisName, results }) {
  const { tw } = useTheme();
  return (
    <View style={tw`gap-1.5 rounded-xl bg-background px-3 py-2`}>
      <AppText variant="caption" weight="semibold" tone="muted">
        {analysisName}
      </AppText>
      {results.map(result => (
        <ResultRow key={result.analyteCode} result={result} />
      ))}
    </View>
  );
}
