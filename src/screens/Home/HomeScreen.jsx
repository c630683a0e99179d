import { combineQueries } from '../../api/combineQueries';
import { useListFarmsQuery } from '../../api/farmsApi';
import { useGetHomeSummaryQuery } from '../../api/homeApi';
import { groupLinks, useListVetLinksQuery } from '../../api/vetLinksApi';
import { Card } from '../../components/Card';
import { NotificationBell } from '../../components/NotificationBell';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScrollScreen } from '../../components/ScrollScreen';
import { TabHeader } from '../../components/TabHeader';
import { useAuth } from '../../context/AuthContext';
import { useTheme } from '../../context/ThemeContext';
import { useFarmScope } from '../../hooks/useFarmScope';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { LatestNews } from '../News/LatestNews';
import { NewOrderButton } from '../Orders/NewOrderButton';
import { NoOrdersState } from '../Orders/NoOrdersState';
import { OfflineOrderNote } from '../Orders/OfflineOrderNote';
import { DraftCard } from './DraftCard';
import { HomeLinks } from './HomeLinks';
import { HomeSkeleton } from './HomeSkeleton';
import { HomeTitle } from './HomeTitle';
import { InvitationPrompt } from './InvitationPrompt';
import { LatestReports } from './LatestReports';
import { OrderCountTiles } from './OrderCountTiles';
import { RecentRejections } from './RecentRejections';

export function HomeScreen({ navigation }) {
  const { tw } = useTheme();
  const { user } = useAuth();
  const isClient = user.role === 'client';
  const [scope] = useFarmScope();
  const farmsQuery = useListFarmsQuery();
  const hasNoFarms = farmsQuery.data?.items.length === 0;
  const query = combineQueries(
    useGetHomeSummaryQuery(scope),
    farmsQuery,
    useListVetLinksQuery(),
  );
  const pullToRefresh = usePullToRefresh(query.refetch);
  useRefetchOnFocus(query.refetch);

  function openStatusList(status) {
    if (isClient && status === 'awaiting_approval') {
      navigation.navigate('Approvals');
    } else {
      navigation.navigate('Orders', { status, farmId: null });
    }
  }

  function renderContent([summary, { items: farms }, { items: links }]) {
    const { counts, latestReports, recentRejections } = summary;
    const { activeLinks, invitations } = groupLinks(links);
    return (
      <ScrollScreen {...pullToRefresh}>
        {!isClient && !hasNoFarms && invitations.length > 0 && (
          <InvitationPrompt invitations={invitations} />
        )}
        <DraftCard farms={farms} />
        {counts.total === 0 ? (
          <Card style={tw`py-2`}>
            <NoOrdersState hasNoFarms={hasNoFarms}>
              <NewOrderButton style={tw`mt-2.5 self-stretch`} />
              <OfflineOrderNote />
            </NoOrdersState>
          </Card>
        ) : (
          <>
            <OrderCountTiles counts={counts} onSelect={openStatusList} />
            <NewOrderButton />
            <OfflineOrderNote style={tw`text-center`} />
            {recentRejections.length > 0 && (
              <RecentRejections orders={recentRejections} />
            )}
            <LatestReports reports={latestReports} />
          </>
        )}
        <HomeLinks
          activeLinks={activeLinks}
          invitations={invitations}
          farmCount={farms.length}
        />
        <LatestNews />
      </ScrollScreen>
    );
  }

  return (
    <Screen>
      <TabHeader
        title={<HomeTitle hasNoFarms={hasNoFarms} />}
        right={<NotificationBell />}
      />
      <QueryView query={query} skeleton={<HomeSkeleton />}>
        {renderContent}
      </QueryView>
    </Screen>
  );
}
