import Newspaper from 'lucide-react-native/icons/newspaper';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';

/** A paged list of news items that refetches whenever its screen gains focus. */
export function NewsList({ query, emptyMessage, renderItem }) {
  useRefetchOnFocus(query.refetch);
  return (
    <PagedList
      query={query}
      renderItem={renderItem}
      empty={
        <EmptyState
          icon={Newspaper}
          title="No news yet"
          message={emptyMessage}
        />
      }
    />
  );
}
