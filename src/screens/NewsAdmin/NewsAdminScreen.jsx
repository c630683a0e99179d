import Plus from 'lucide-react-native/icons/plus';
import { useListLabNewsInfiniteQuery } from '../../api/newsApi';
import { ActionBar } from '../../components/ActionBar';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { NewsCard } from '../News/NewsCard';
import { NewsList } from '../News/NewsList';
import { NewsStatusBadge } from './NewsStatusBadge';

export function NewsAdminScreen({ navigation }) {
  const query = useListLabNewsInfiniteQuery();

  return (
    <Screen>
      <ScreenHeader title="News" />
      <NewsList
        query={query}
        emptyMessage="Write the first article to tell clients and veterinarians about a new service or an update."
        renderItem={({ item }) => (
          <NewsCard
            item={item}
            badge={<NewsStatusBadge item={item} />}
            onPress={() =>
              navigation.navigate('NewsEditor', { newsItemId: item.id })
            }
          />
        )}
      />
      <ActionBar>
        <Button
          label="Write news"
          icon={Plus}
          onPress={() => navigation.navigate('NewsEditor')}
        />
      </ActionBar>
    </Screen>
  );
}
