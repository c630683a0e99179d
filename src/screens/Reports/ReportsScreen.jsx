import FileText from 'lucide-react-native/icons/file-text';
import SearchX from 'lucide-react-native/icons/search-x';
import { useListReportsInfiniteQuery } from '../../api/reportsApi';
import { useSearchReportsInfiniteQuery } from '../../api/searchApi';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { ReportRow } from '../../components/ReportRow';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';
import { useAuth } from '../../context/AuthContext';
import { useTheme } from '../../context/ThemeContext';
import { useFarmFilter } from '../../hooks/useFarmFilter';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { ALL_FARMS_SCOPE, isScopeFiltered } from '../../store/farmScopeSlice';
import { MatchedAnimals } from '../Search/MatchedAnimals';
import { SearchBar } from '../Search/SearchBar';
import { SearchResults } from '../Search/SearchResults';
import { useSearch } from '../Search/useSearch';

export function ReportsScreen({ navigation }) {
  const { tw } = useTheme();
  const { user } = useAuth();
  const [scope, setScope] = useFarmFilter();
  const search = useSearch();
  const query = useListReportsInfiniteQuery(scope);
  useRefetchOnFocus(query.refetch);

  function renderReport({ item: report }) {
    return (
      <Card style={tw`py-1`}>
        <ReportRow
          report={report}
          hasOrderCode
          onPress={() => navigation.navigate('Report', { reportId: report.id })}
        >
          <MatchedAnimals animalRefs={report.matchedAnimalRefs} />
        </ReportRow>
      </Card>
    );
  }

  const empty = isScopeFiltered(scope) ? (
    <EmptyState
      icon={SearchX}
      title={`No reports for this ${scope.farmId ? 'farm' : 'business'}`}
      message="Try another farm or site."
      action={{
        label: 'Show all reports',
        variant: 'secondary',
        onPress: () => setScope(ALL_FARMS_SCOPE),
      }}
    />
  ) : (
    <EmptyState
      icon={FileText}
      title="No reports yet"
      message={
        user.role === 'client'
          ? 'A report appears here as soon as the lab has finished an order.'
          : 'A report appears here when a client shares it with you.'
      }
      action={{
        label: 'View orders',
        variant: 'secondary',
        onPress: () => navigation.navigate('Orders'),
      }}
    />
  );

  return (
    <Screen>
      <TabHeader title="Reports">
        <SearchBar
          label="Search reports"
          search={search}
          scope={scope}
          onChangeScope={setScope}
        />
      </TabHeader>
      {search.term ? (
        <SearchResults
          useSearchQuery={useSearchReportsInfiniteQuery}
          search={search}
          itemName="reports"
          filters={scope}
          onClearFilters={() => setScope(ALL_FARMS_SCOPE)}
          renderItem={renderReport}
        />
      ) : (
        <PagedList query={query} empty={empty} renderItem={renderReport} />
      )}
    </Screen>
  );
}
