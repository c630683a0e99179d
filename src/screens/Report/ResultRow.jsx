import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { FlagBadge } from '../../components/FlagBadge';
import { ReferenceRangeBar } from '../../components/ReferenceRangeBar';
import { useTheme } from '../../context/ThemeContext';
import { formatFlag } from '../../utils/labels';
import { joinDetails } from '../../utils/text';
import { HistoryLink } from '../History/HistoryLink';
import { useHistoryLink } from '../History/ReportHistoryContext';
import { formatReference, hasDistinctValue } from './resultText';
import { ResultValue } from './ResultValue';

function buildCaption(result) {
  if (result.value === null) {
    return result.notTestedReason;
  }
  const isNumeric = result.resultType === 'numeric';
  return joinDetails(
    result.flag === 'normal' && formatFlag(result.flag),
    isNumeric && (formatReference(result) || 'No reference range'),
  );
}

export function ResultRow({ result }) {
  const { tw } = useTheme();
  const { openHistory, previousText } = useHistoryLink(result);
  const caption = buildCaption(result);
  const isText = result.resultType === 'text';
  const hasInlineValue = !isText && hasDistinctValue(result);
  const badge =
    result.value === null ? (
      <Badge label="Not tested" tone="amber" />
    ) : (
      result.flag !== 'normal' && <FlagBadge flag={result.flag} />
    );

  return (
    <HistoryLink onPress={openHistory} style={tw`gap-1 py-3`}>
      <View
        style={tw`flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1`}
      >
        <View
          style={tw`shrink flex-row flex-wrap items-center gap-x-2 gap-y-1`}
        >
          <AppText weight="semibold" style={tw`shrink`}>
            {result.analyteName}
          </AppText>
          {hasInlineValue && badge}
        </View>
        {hasInlineValue ? <ResultValue result={result} /> : badge}
      </View>
      {isText && result.value !== null && <AppText>{result.value}</AppText>}
      <ReferenceRangeBar result={result} />
      <View style={tw`flex-row flex-wrap justify-between gap-x-3`}>
        {caption !== '' && (
          <AppText variant="caption" tone="muted" style={tw`shrink`}>
            {caption}
          </AppText>
        )}
        {Boolean(previousText) && (
          <AppText
            variant="caption"
            tone="muted"
            numberOfLines={2}
            style={tw`shrink`}
          >
            {previousText}
          </AppText>
        )}
      </View>
    </HistoryLink>
  );
}
