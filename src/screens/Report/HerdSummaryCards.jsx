import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { useTheme } from '../../context/ThemeContext';
import { formatCount } from '../../utils/text';
import { FarmTrendLink } from '../History/FarmTrendLink';
import { HerdSummary } from './HerdSummary';

/** A card for each herd summary of a report with several analyses. */
export function HerdSummaryCards({ report }) {
  const { tw } = useTheme();
  return report.herdSummaries.map(summary => {
    const { analysisCode, sampleCount } = summary;
    const { name } = report.analyses.find(({ code }) => code === analysisCode);
    return (
      <Card key={analysisCode} style={tw`gap-3`}>
        <View>
          <AppText role="heading" variant="heading">
            {name}
          </AppText>
          <AppText variant="caption" tone="muted">
            {formatCount(sampleCount, 'sample')}
          </AppText>
        </View>
        <HerdSummary summary={summary} />
        <FarmTrendLink
          report={report}
          analysisCode={analysisCode}
          style={tw`-my-2`}
        />
      </Card>
    );
  });
}
