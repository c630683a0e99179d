import { useNavigation } from '@react-navigation/native';
import { useGetLatestNewsQuery } from '../../api/newsApi';
import { SectionHeader } from '../../components/SectionHeader';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { NewsCard } from './NewsCard';

/** A section of the customer's Home. It renders nothing until there is an item. */
export function LatestNews() {
  const navigation = useNavigation();
  const { data, refetch } = useGetLatestNewsQuery();
  useRefetchOnFocus(refetch);

  const item = data?.items[0];
  if (!item) {
    return null;
  }
  return (
    <>
      <SectionHeader
        title="From the lab"
        action={{
          label: 'See all',
          'aria-label': 'See all news',
          onPress: () => navigation.navigate('News'),
        }}
      />
      <NewsCard
        item={item}
        onPress={() =>
          navigation.navigate('NewsArticle', { newsItemId: item.id })
        }
      />
    </>
  );
}
