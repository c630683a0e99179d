import ScanLine from 'lucide-react-native/icons/scan-line';
import { useListAnalysesQuery } from '../../api/catalogueApi';
import { combineQueries } from '../../api/combineQueries';
import {
  useGetWorkCountsQuery,
  useListWorklistInfiniteQuery,
} from '../../api/worklistApi';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScrollScreen } from '../../components/ScrollScreen';
import { SectionHeader } from '../../components/SectionHeader';
import { TabHeader } from '../../components/TabHeader';
import { useAuth } from '../../context/AuthContext';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { formatGreeting } from '../../utils/greeting';
import { LabSearchButton } from '../Search/LabSearchButton';
import { WorklistCard } from '../Worklist/WorklistCard';
import { WORK_STAGES } from '../Worklist/workStages';
import { LabSetupPrompt } from './LabSetupPrompt';
import { WorkCountTiles } from './WorkCountTiles';

const DUE_ORDER_COUNT = 3;

export function LabHomeScreen({ navigation }) {
  const { user } = useAuth();
  const query = combineQueries(
    useGetWorkCountsQuery(),
    useListWorklistInfiniteQuery({ stage: 'testing' }),
  );
  const pullToRefresh = usePullToRefresh(query.refetch);
  const isCatalogueEmpty = useListAnalysesQuery().data?.items.length === 0;

  function openWorklist(stage) {
    navigation.navigate('Worklist', { stage });
  }

  function renderContent([counts, worklist]) {
    const dueOrders = worklist.pages[0].items.slice(0, DUE_ORDER_COUNT);
    // Each stage lists its overdue orders first.
    const overdueStage =
      counts.overdue > 0 && !dueOrders[0]?.isOverdue
        ? 'ready_to_publish'
        : 'testing';
    return (
      <ScrollScreen {...pullToRefresh}>
        <WorkCountTiles
          counts={counts}
          overdueStage={overdueStage}
          onSelect={openWorklist}
        />
        <Button
          label="Receive samples"
          icon={ScanLine}
          onPress={() => navigation.navigate('Receive')}
        />
        {dueOrders.length === 0 ? (
          <EmptyState
            icon={WORK_STAGES.testing.icon}
            {...WORK_STAGES.testing.empty}
          />
        ) : (
          <SectionHeader
            title="Due next"
            action={{
              label: 'See all',
              onPress: () => openWorklist('testing'),
            }}
          />
        )}
        {dueOrders.map(order => (
          <WorklistCard key={order.id} order={order} />
        ))}
      </ScrollScreen>
    );
  }

  return (
    <Screen>
      <TabHeader
        right={<LabSearchButton />}
        title={
          <>
            <AppText variant="caption" tone="muted" numberOfLines={1}>
              {formatGreeting(user.displayName)}
            </AppText>
            <AppText role="heading" variant="title">
              {isCatalogueEmpty ? 'Welcome' : 'Work waiting'}
            </AppText>
          </>
        }
      />
      {isCatalogueEmpty ? (
        <ScrollScreen>
          <LabSetupPrompt />
        </ScrollScreen>
      ) : (
        <QueryView query={query}>{renderContent}</QueryView>
      )}
    </Screen>
  );
}
