import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useGetAnalysisWorklistQuery } from '../../api/worklistApi';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { QueryView } from '../../components/QueryView';
import { ScrollScreen } from '../../components/ScrollScreen';
import { useTheme } from '../../context/ThemeContext';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { formatWeekdayDate } from '../../utils/dates';
import { formatCount, joinDetails } from '../../utils/text';
import { OverdueBadge } from './OverdueBadge';
import { WORK_STAGES } from './workStages';

function AnalysisCard({ analysis }) {
  const { tw } = useTheme();
  const navigation = useNavigation();
  const { code, name, sampleCount, orderCount, overdueSampleCount } = analysis;
  return (
    <Card style={tw`py-0.5`}>
      <ListRow
        title={name}
        subtitle={
          <>
            <AppText variant="caption" tone="muted">
              {joinDetails(
                `${formatCount(sampleCount, 'sample')} in ${formatCount(orderCount, 'order')}`,
                `Due ${formatWeekdayDate(analysis.earliestDueDate)}`,
              )}
            </AppText>
            {overdueSampleCount > 0 && (
              <View style={tw`mt-1.5 flex-row`}>
                <OverdueBadge label={`${overdueSampleCount} overdue`} />
              </View>
            )}
          </>
        }
        onPress={() =>
          navigation.navigate('AnalysisOrders', {
            analysisCode: code,
            analysisName: name,
          })
        }
      />
    </Card>
  );
}

export function AnalysisWorklist() {
  const query = useGetAnalysisWorklistQuery();
  const pullToRefresh = usePullToRefresh(query.refetch);
  const { icon, empty } = WORK_STAGES.testing;
  return (
    <QueryView query={query}>
      {({ analyses }) => (
        <ScrollScreen {...pullToRefresh}>
          {analyses.length === 0 && <EmptyState icon={icon} {...empty} />}
          {analyses.map(analysis => (
            <AnalysisCard key={analysis.code} analysis={analysis} />
          ))}
        </ScrollScreen>
      )}
    </QueryView>
  );
}
