import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useTheme } from '../../context/ThemeContext';
import { FLAG_TONES } from '../../theme/tones';
import { AnalyteHistograms } from './AnalyteHistograms';
import { formatOutcomeCount } from './resultText';

/** One analyte of a panel: its counts, and its histograms after a tap. */
export function AnalyteSummaryRow({ analyte }) {
  const { tw } = useTheme();
  const [isExpanded, setIsExpanded] = useState(false);
  const style = tw`min-h-11 flex-row items-center gap-2 py-2`;
  const counts = (
    <View style={tw`flex-1 flex-row flex-wrap items-center gap-x-2`}>
      <AppText weight="medium" style={tw`shrink grow`}>
        {analyte.name}
      </AppText>
      <View style={tw`shrink flex-row flex-wrap gap-x-2`}>
        {analyte.counts.map(({ outcome, count }) => (
          <AppText
            key={outcome}
            variant="caption"
            weight="medium"
            tone={FLAG_TONES[outcome] ?? 'muted'}
          >
            {formatOutcomeCount({ outcome, count }, analyte.counts)}
          </AppText>
        ))}
      </View>
    </View>
  );

  if (analyte.histograms.length === 0) {
    return (
      <View accessible style={style}>
        {counts}
      </View>
    );
  }
  return (
    <>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={style}
      >
        {counts}
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} tone="muted" />
      </Touchable>
      {isExpanded && (
        <View style={tw`gap-3 pb-3`}>
          <AnalyteHistograms analyte={analyte} />
        </View>
      )}
    </>
  );
}
