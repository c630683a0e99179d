import { useListNewsInfiniteQuery } from '../../api/newsApi';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';
import { NewsCard } from './NewsCard';
import { NewsList } from './NewsList';

export function NewsScreen({ navigation }) {
  const query = useListNewsInfiniteQuery();

  return (
    <Screen>
      <TabHeader title="News" />
      <NewsList
        query={query}
        emptyMessage="New services and updates from the lab will appear here. Pull down to check again."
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
