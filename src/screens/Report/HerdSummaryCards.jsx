import { Fragment } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { useTheme } from '../../context/ThemeContext';
import { formatCount } from '../../utils/text';
import { HerdSummary } from './HerdSummary';
import { findOnlySummary } from './reportRows';

/** A card for each herd summary that ReportSummaryCard does not show. */
export function HerdSummaryCards({ report }) {
  const { tw } = useTheme();
  const hasOwnCards = !findOnlySummary(report);
  return report.herdSummaries.map(summary => {
    const { analysisCode, sampleCount } = summary;
    const { name } = report.analyses.find(({ code }) => code === analysisCode);
    return (
      <Fragment key={analysisCode}>
        {hasOwnCards && (
          <Card style={tw`gap-3`}>
            <View>
              <AppText role="heading" variant="heading">
                {name}
              </AppText>
              <AppText variant="caption" tone="muted">
                {formatCount(sampleCount, 'sample')}
              </AppText>
            </View>
            <HerdSummary summary={summary} />
          </Card>
        )}
      </Fragment>
    );
  });
}
