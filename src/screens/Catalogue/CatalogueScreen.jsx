import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { FlatList } from 'react-native';
import { useListAnalysesQuery } from '../../api/catalogueApi';
import { ActionBar } from '../../components/ActionBar';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SearchField } from '../../components/SearchField';
import { ThemedRefreshControl } from '../../components/ThemedRefreshControl';
import { useTheme } from '../../context/ThemeContext';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import {
  formatCategory,
  formatSampleType,
  formatSpecies,
} from '../../utils/labels';
import { joinDetails, matchesSearch } from '../../utils/text';
import { formatTurnaround } from '../../utils/turnaround';

function filterAnalyses(analyses, searchText) {
  return analyses.filter(analysis =>
    matchesSearch(
      searchText,
      analysis.name,
      analysis.code,
      formatCategory(analysis.category),
      analysis.species.map(formatSpecies),
      analysis.sampleTypes.map(formatSampleType),
    ),
  );
}

function AnalysisCard({ analysis, onPress }) {
  const { tw } = useTheme();
  return (
    <Card style={tw`py-0`}>
      <ListRow
        title={analysis.name}
        subtitle={[
          joinDetails(analysis.code, formatCategory(analysis.category)),
          analysis.species.map(formatSpecies).join(', '),
          formatTurnaround(analysis.turnaroundDays),
        ].join('\n')}
        trailing={!analysis.active && <Badge label="Inactive" />}
        accessibilityHint="Edits the analysis"
        onPress={onPress}
      />
    </Card>
  );
}

export function CatalogueScreen({ navigation }) {
  const { tw } = useTheme();
  const query = useListAnalysesQuery();
  const pullToRefresh = usePullToRefresh(query.refetch);
  const [searchText, setSearchText] = useState('');
  const hasAnalyses = query.data?.items.length > 0;

  const emptyState = hasAnalyses ? (
    <EmptyState
      icon={SearchX}
      title="No analysis matches"
      message="Try a name, code, species or sample type."
    />
  ) : (
    <EmptyState
      icon={FlaskConical}
      title="No analyses yet"
      message="Add your first analysis so that customers can order it."
    />
  );

  return (
    <Screen>
      <ScreenHeader title="Catalogue">
        {hasAnalyses && (
          <SearchField
            value={searchText}
            onChangeText={setSearchText}
            placeholder="Search analyses"
          />
        )}
      </ScreenHeader>
      <QueryView query={query}>
        {({ items }) => (
          <>
            <FlatList
              data={filterAnalyses(items, searchText)}
              keyExtractor={analysis => analysis.code}
              renderItem={({ item }) => (
                <AnalysisCard
                  analysis={item}
                  onPress={() =>
                    navigation.navigate('AnalysisEditor', { code: item.code })
                  }
                />
              )}
              ListEmptyComponent={emptyState}
              keyboardShouldPersistTaps="handled"
              keyboardDismissMode="on-drag"
              contentContainerStyle={tw`grow gap-3 p-4`}
              refreshControl={<ThemedRefreshControl {...pullToRefresh} />}
            />
            <ActionBar>
              <Button
                label="Add analysis"
                icon={Plus}
                onPress={() => navigation.navigate('AnalysisEditor')}
              />
            </ActionBar>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
