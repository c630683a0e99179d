import Building from 'lucide-react-native/icons/building';
import { combineQueries } from '../../api/combineQueries';
import { useListFarmsQuery } from '../../api/farmsApi';
import { useGetHomeSummaryQuery } from '../../api/homeApi';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScrollScreen } from '../../components/ScrollScreen';
import { TabHeader } from '../../components/TabHeader';
import { useAuth } from '../../context/AuthContext';
import { useTheme } from '../../context/ThemeContext';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { formatCount } from '../../utils/text';
import { NewOrderButton } from '../Orders/NewOrderButton';
import { NoOrdersState } from '../Orders/NoOrdersState';
import { formatGreeting } from './greeting';
import { HomeSkeleton } from './HomeSkeleton';
import { LatestReports } from './LatestReports';
import { OrderCountTiles } from './OrderCountTiles';

function HomeTitle({ user }) {
  return (
    <>
      <AppText variant="caption" tone="muted" numberOfLines={1}>
        {formatGreeting(user.displayName)}
      </AppText>
      <AppText
        role="heading"
        variant="title"
        numberOfLines={1}
        maxFontSizeMultiplier={1.5}
      >
        {user.business?.name ?? 'All businesses'}
      </AppText>
    </>
  );
}

export function HomeScreen({ navigation }) {
  const { tw } = useTheme();
  const { user } = useAuth();
  const query = combineQueries(useGetHomeSummaryQuery(), useListFarmsQuery());
  const pullToRefresh = usePullToRefresh(query.refetch);
  useRefetchOnFocus(query.refetch);

  function renderContent([{ counts, latestReports }, { items: farms }]) {
    return (
      <ScrollScreen {...pullToRefresh}>
        {counts.total === 0 ? (
          <Card style={tw`py-2`}>
            <NoOrdersState hasNoFarms={farms.length === 0}>
              <NewOrderButton style={tw`mt-2.5 self-stretch`} />
            </NoOrdersState>
          </Card>
        ) : (
          <>
            <OrderCountTiles
              counts={counts}
              onSelect={status =>
                navigation.navigate('Orders', { status, farmId: null })
              }
            />
            <NewOrderButton />
            <LatestReports reports={latestReports} />
          </>
        )}
        {user.role === 'client' && (
          <Card style={tw`py-0.5`}>
            <ListRow
              icon={Building}
              title="Business and farms"
              subtitle={formatCount(
                farms.length,
                'farm or site',
                'farms and sites',
              )}
              onPress={() => navigation.navigate('Business')}
            />
          </Card>
        )}
      </ScrollScreen>
    );
  }

  return (
    <Screen>
      <TabHeader title={<HomeTitle user={user} />} />
      <QueryView query={query} skeleton={<HomeSkeleton />}>
        {renderContent}
      </QueryView>
    </Screen>
  );
}
