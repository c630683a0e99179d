import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { FlagBadge } from '../../components/FlagBadge';
import { useTheme } from '../../context/ThemeContext';
import { formatSampleType, formatSpecies } from '../../utils/labels';
import { joinDetails } from '../../utils/text';
import { HistoryLink } from '../History/HistoryLink';
import { useHistoryLink } from '../History/ReportHistoryContext';
import { hasDistinctValue } from './resultText';
import { ResultValue } from './ResultValue';

/** The heading of a sample's card or, with `isCompact`, a herd row that includes the sample's one result. */
export function SampleRow({ sample, isCompact = false }) {
  const { tw } = useTheme();
  const result = isCompact ? sample.results[0] : undefined;
  const { openHistory, previousText } = useHistoryLink(result ?? sample);
  const notTestedReason =
    sample.status === 'not_tested'
      ? sample.notTestedReason
      : result?.notTestedReason;
  const isUnfinished = !['final', 'not_tested'].includes(sample.status);
  const details = isCompact
    ? previousText
    : joinDetails(
        formatSpecies(sample.species),
        formatSampleType(sample.sampleType),
      );

  return (
    <HistoryLink onPress={openHistory} style={tw`gap-0.5 py-3`}>
      <View style={tw`flex-row flex-wrap items-center gap-x-3 gap-y-1`}>
        <AppText
          variant={isCompact ? 'body' : 'heading'}
          weight="semibold"
          style={tw`shrink grow`}
        >
          {sample.animalRef}
        </AppText>
        <View style={tw`max-w-full flex-row flex-wrap items-center gap-2`}>
          {result && hasDistinctValue(result) && (
            <ResultValue result={result} hasUnit={false} />
          )}
          {result && <FlagBadge flag={result.flag} />}
          {Boolean(notTestedReason) && (
            <Badge label="Not tested" tone="amber" />
          )}
          {isUnfinished && <Badge label="Not final" tone="blue" />}
        </View>
      </View>
      <AppText variant="caption" tone="muted">
        <AppText variant="caption" tone="muted" isMono>
          {isCompact ? `S${sample.index}` : sample.code}
        </AppText>
        {Boolean(details) && ` · ${details}`}
      </AppText>
      {Boolean(notTestedReason) && (
        <AppText variant="caption" tone="muted">
          {notTestedReason}
        </AppText>
      )}
    </HistoryLink>
  );
}
