import Newspaper from 'lucide-react-native/icons/newspaper';
import { useListNewsInfiniteQuery } from '../../api/newsApi';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { NewsCard } from './NewsCard';

export function NewsScreen({ navigation }) {
  const query = useListNewsInfiniteQuery();
  useRefetchOnFocus(query.refetch);

  return (
    <Screen>
      <TabHeader title="News" />
      <PagedList
        query={query}
        empty={
          <EmptyState
            icon={Newspaper}
            title="No news yet"
            message="New services and updates from the lab will appear here. Pull down to check again."
          />
        }
        renderItem={({ item, index }) => (
          <NewsCard
            item={item}
            isFeatured={index === 0}
            onPress={() =>
              navigation.navigate('NewsArticle', { newsItemId: item.id })
            }
          />
        )}
      />
    </Screen>
  );
}
