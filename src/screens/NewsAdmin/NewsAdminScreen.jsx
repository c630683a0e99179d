import Newspaper from 'lucide-react-native/icons/newspaper';
import Plus from 'lucide-react-native/icons/plus';
import { useListLabNewsInfiniteQuery } from '../../api/newsApi';
import { ActionBar } from '../../components/ActionBar';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { NewsCard } from '../News/NewsCard';
import { NewsStatusBadge } from './NewsStatusBadge';

export function NewsAdminScreen({ navigation }) {
  const query = useListLabNewsInfiniteQuery();
  useRefetchOnFocus(query.refetch);

  return (
    <Screen>
      <ScreenHeader title="News" />
      <PagedList
        query={query}
        empty={
          <EmptyState
            icon={Newspaper}
            title="No news yet"
            message="Write the first item to tell clients and veterinarians about a new service or an update."
          />
        }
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
