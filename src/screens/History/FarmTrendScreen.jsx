import ChartColumn from 'lucide-react-native/icons/chart-column';
import { View } from 'react-native';
import { useGetFarmTrendQuery } from '../../api/historyApi';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollScreen } from '../../components/ScrollScreen';
import { useTheme } from '../../context/ThemeContext';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { formatDate } from '../../utils/dates';
import { formatCount, joinDetails } from '../../utils/text';
import { ChartSkeleton } from './ChartSkeleton';
import { SourceReports } from './SourceReports';
import { TrendChart } from './TrendChart';
import { formatPositiveCount, formatPositiveShare } from './trendText';

function buildSourceReport(report) {
  const { positiveCount, inconclusiveCount } = report;
  const otherSeverity = inconclusiveCount > 0 ? 'inconclusive' : 'neutral';
  return {
    ...report,
    note: inconclusiveCount > 0 && `${inconclusiveCount} inconclusive`,
    finding: {
      label: formatPositiveCount(report),
      severity: positiveCount > 0 ? 'abnormal' : otherSeverity,
    },
  };
}

function TrendCard({ trend: { analysisName, farmName, reports } }) {
  const { tw } = useTheme();
  const [latest] = reports;
  return (
    <Card style={tw`gap-3`}>
      <View>
        <AppText role="heading" variant="heading">
          {analysisName}
        </AppText>
        <AppText variant="caption" tone="muted">
          {joinDetails(farmName, formatCount(reports.length, 'report'))}
        </AppText>
      </View>
      <View accessible>
        <AppText variant="caption" tone="muted">
          {`Latest, ${formatDate(latest.receivedAt)}`}
        </AppText>
        <AppText
          variant="display"
          tone={latest.positiveCount > 0 ? 'red' : 'ink'}
        >
          {formatPositiveShare(latest)}
          <AppText variant="caption" tone="muted">
            {` positive, of ${formatCount(latest.sampleCount, 'sample')} tested`}
          </AppText>
        </AppText>
      </View>
      <TrendChart reports={[...reports].reverse()} />
    </Card>
  );
}

export function FarmTrendScreen({ navigation, route }) {
  const { farmId, analysisCode } = route.params;
  const query = useGetFarmTrendQuery({ farmId, analysisCode });
  const pullToRefresh = usePullToRefresh(query.refetch);
  return (
    <Screen>
      <ScreenHeader title="Farm trend" />
      <QueryView query={query} skeleton={<ChartSkeleton />}>
        {trend => (
          <ScrollScreen {...pullToRefresh}>
            {trend.reports.length > 0 ? (
              <>
                <TrendCard trend={trend} />
                <SourceReports
                  reports={trend.reports.map(buildSourceReport)}
                  isTruncated={trend.isTruncated}
                />
              </>
            ) : (
              <EmptyState
                icon={ChartColumn}
                title="No reports to compare"
                message={`The trend appears once you can read a report of ${trend.analysisName} for ${trend.farmName}.`}
                action={{
                  label: 'Go back',
                  onPress: () => navigation.goBack(),
                }}
              />
            )}
          </ScrollScreen>
        )}
      </QueryView>
    </Screen>
  );
}
