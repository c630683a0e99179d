import { useState } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Divider } from '../../components/Divider';
import { Touchable } from '../../components/Touchable';
import { useTheme } from '../../context/ThemeContext';
import { FLAG_TONES } from '../../theme/tones';
import { AnalyteHistograms } from './AnalyteHistograms';
import { AnalyteSummaryRow } from './AnalyteSummaryRow';
import { ATTENTION_FLAGS } from './resultFlags';
import { formatOutcome } from './resultText';

const MAX_UNCOLLAPSED_ANALYTE_COUNT = 4;

const isFlaggedAnalyte = ({ counts }) =>
  counts.some(({ outcome }) => ATTENTION_FLAGS.includes(outcome));

function SingleAnalyte({ analyte }) {
  const { tw } = useTheme();
  return (
    <>
      <View style={tw`flex-row flex-wrap gap-x-3 gap-y-2`}>
        {analyte.counts.map(({ outcome, count }) => (
          <View key={outcome} accessible style={tw`min-w-16 grow`}>
            <AppText variant="display" tone={FLAG_TONES[outcome] ?? 'muted'}>
              {count}
            </AppText>
            <AppText variant="caption" tone="muted">
              {formatOutcome(outcome)}
            </AppText>
          </View>
        ))}
      </View>
      <AnalyteHistograms analyte={analyte} />
    </>
  );
}

/** A long panel opens on its flagged analytes. */
function Panel({ analytes }) {
  const { tw } = useTheme();
  const [isExpanded, setIsExpanded] = useState(false);
  const flagged = analytes.filter(isFlaggedAnalyte);
  const isCollapsible =
    analytes.length > MAX_UNCOLLAPSED_ANALYTE_COUNT &&
    flagged.length < analytes.length;
  return (
    <View>
      {(isCollapsible && !isExpanded ? flagged : analytes).map(analyte => (
        <View key={analyte.code}>
          <Divider />
          <AnalyteSummaryRow analyte={analyte} />
        </View>
      ))}
      {isCollapsible && (
        <Touchable
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={tw`min-h-11 justify-center border-t border-border`}
        >
          <AppText weight="semibold" tone="primary">
            {isExpanded ? 'Show fewer' : `Show all ${analytes.length} tests`}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

/** The counts and histograms of one `HerdSummary`. */
export function HerdSummary({ summary: { analytes } }) {
  if (analytes.length === 0) {
    return <AppText tone="muted">No results</AppText>;
  }
  return analytes.length === 1 ? (
    <SingleAnalyte analyte={analytes[0]} />
  ) : (
    <Panel analytes={analytes} />
  );
}
