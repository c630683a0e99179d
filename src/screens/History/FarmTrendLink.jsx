import { useNavigation } from '@react-navigation/native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import { ListRow } from '../../components/ListRow';

const TREND_FLAGS = ['positive', 'negative', 'inconclusive'];

/**
 * A row for a Card. Renders nothing for a draft, or for an analysis without any of `TREND_FLAGS`.
 * @param {{report: object, analysisCode: string}} props `report` is a `ReportDetail`.
 */
export function FarmTrendLink({ report, analysisCode, style }) {
  const navigation = useNavigation();
  const hasTrendFlag = report.samples.some(sample =>
    sample.results.some(
      result =>
        result.analysisCode === analysisCode &&
        TREND_FLAGS.includes(result.flag),
    ),
  );
  if (report.status === 'draft' || !hasTrendFlag) {
    return null;
  }
  return (
    <ListRow
      title="Farm trend"
      subtitle="Positives over time"
      icon={ChartColumn}
      style={style}
      onPress={() =>
        navigation.navigate('FarmTrend', {
          farmId: report.farmId,
          analysisCode,
        })
      }
    />
  );
}
