import { useState } from 'react';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ImportReview } from './ImportReview';
import { ImportSource } from './ImportSource';

/** Route params: `{ orderId }`. */
export function ImportResultsScreen({ route }) {
  const [table, setTable] = useState(null);
  return (
    <Screen>
      <ScreenHeader title="Import results" />
      {table ? (
        <ImportReview
          orderId={route.params.orderId}
          table={table}
          onRestart={() => setTable(null)}
        />
      ) : (
        <ImportSource onTable={setTable} />
      )}
    </Screen>
  );
}
