import { useGetNewsItemQuery } from '../../api/newsApi';
import { Card } from '../../components/Card';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollScreen } from '../../components/ScrollScreen';
import { Skeleton } from '../../components/Skeleton';
import { useTheme } from '../../context/ThemeContext';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { Article } from './Article';

function ArticleSkeleton() {
  const { tw } = useTheme();
  return (
    <Card accessible role="progressbar" aria-label="Loading" style={tw`gap-3`}>
      <Skeleton style={tw`h-44 rounded-xl`} />
      <Skeleton style={tw`h-6 w-4/5`} />
      <Skeleton />
      <Skeleton />
      <Skeleton style={tw`w-1/2`} />
    </Card>
  );
}

/** Route params: `{ newsItemId }`. */
export function NewsArticleScreen({ route }) {
  const query = useGetNewsItemQuery(route.params.newsItemId);
  const pullToRefresh = usePullToRefresh(query.refetch);

  return (
    <Screen>
      <ScreenHeader title="News" />
      <QueryView query={query} skeleton={<ArticleSkeleton />}>
        {item => (
          <ScrollScreen {...pullToRefresh}>
            <Article item={item} />
          </ScrollScreen>
        )}
      </QueryView>
    </Screen>
  );
}
