import ChartLine from 'lucide-react-native/icons/chart-line';
import Repeat from 'lucide-react-native/icons/repeat';
import { useMemo, useState } from 'react';
import { useGetAnimalHistoryQuery } from '../../api/historyApi';
import { ActionBar } from '../../components/ActionBar';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { EmptyState } from '../../components/EmptyState';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollScreen } from '../../components/ScrollScreen';
import { useAuth } from '../../context/AuthContext';
import { useOrderAgain } from '../../hooks/useOrderAgain';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { AnalyteCard } from './AnalyteCard';
import { buildAnalyteSeries } from './analyteSeries';
import { ChartSkeleton } from './ChartSkeleton';
import { SourceReports } from './SourceReports';

// A longer animal reference does not fit the header or the button.
const MAX_SHORT_REF_LENGTH = 16;

const isShortRef = animalRef => animalRef.length <= MAX_SHORT_REF_LENGTH;

function HistoryContent({ history, initialKey, refetch }) {
  const isLab = useAuth().user.role === 'lab';
  const orderAgain = useOrderAgain();
  const pullToRefresh = usePullToRefresh(refetch);
  const [selectedKey, setSelectedKey] = useState(initialKey);
  // The analyte that opened the screen comes first, so that its chip is in view.
  const allSeries = useMemo(
    () =>
      buildAnalyteSeries(history).sort(
        (first, second) =>
          Number(second.key === initialKey) - Number(first.key === initialKey),
      ),
    [history, initialKey],
  );
  const series =
    allSeries.find(({ key }) => key === selectedKey) ?? allSeries[0];

  /** Repeats the latest report that holds the analyte on screen. */
  function repeatOrder() {
    const sampleId = series?.points[series.points.length - 1].sampleId;
    const { samples, analyses } =
      history.reports.find(report =>
        report.samples.some(sample => sample.id === sampleId),
      ) ?? history.reports[0];
    orderAgain({ farmId: history.farmId, samples, analyses });
  }

  return (
    <>
      <ScrollScreen {...pullToRefresh}>
        {!isShortRef(history.animalRef) && (
          <AppText role="heading" variant="heading">
            {history.animalRef}
          </AppText>
        )}
        {series ? (
          <>
            <ChipRow>
              {allSeries.map(({ key, label }) => (
                <Chip
                  key={key}
                  label={label}
                  isSelected={key === series.key}
                  onPress={() => setSelectedKey(key)}
                />
              ))}
            </ChipRow>
            <AnalyteCard series={series} />
          </>
        ) : (
          <EmptyState
            icon={ChartLine}
            title="No results yet"
            message="This animal’s samples could not be tested. Open a report to see why."
          />
        )}
        <SourceReports
          reports={history.reports}
          isTruncated={history.isTruncated}
        />
      </ScrollScreen>
      {!isLab && (
        <ActionBar>
          <Button
            label={
              isShortRef(history.animalRef)
                ? `Order again for ${history.animalRef}`
                : 'Order again for this animal'
            }
            icon={Repeat}
            onPress={repeatOrder}
          />
        </ActionBar>
      )}
    </>
  );
}

/** The optional route parameter `analyteKey` selects the first chart. */
export function AnimalHistoryScreen({ route }) {
  const { animalId, analyteKey } = route.params;
  const query = useGetAnimalHistoryQuery(animalId);
  const animalRef = query.currentData?.animalRef;
  return (
    <Screen>
      <ScreenHeader
        title={animalRef && isShortRef(animalRef) ? animalRef : 'History'}
      />
      <QueryView query={query} skeleton={<ChartSkeleton />}>
        {history => (
          <HistoryContent
            history={history}
            initialKey={analyteKey}
            refetch={query.refetch}
          />
        )}
      </QueryView>
    </Screen>
  );
}
