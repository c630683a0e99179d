import { useState } from 'react';
import { useGetLabNewsItemQuery } from '../../api/newsApi';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { NewsEditor } from './NewsEditor';

/** Route params: `{ newsItemId }` to edit an item, or none to write one. */
export function NewsEditorScreen({ route }) {
  const newsItemId = route.params?.newsItemId;
  const [loadedItem, setLoadedItem] = useState(null);
  // The item is loaded once, so that no refetch replaces what is being typed.
  const query = useGetLabNewsItemQuery(newsItemId, {
    skip: !newsItemId || loadedItem !== null,
  });
  if (!loadedItem && query.currentData && !query.isFetching) {
    setLoadedItem(query.currentData);
  }

  if (newsItemId && !loadedItem) {
    return (
      <Screen>
        <ScreenHeader title="Edit news" />
        <QueryView query={query}>{() => null}</QueryView>
      </Screen>
    );
  }
  return <NewsEditor initialItem={loadedItem} />;
}
