import { useState } from 'react';

/**
 * Props for `ScrollScreen`. The spinner follows the user's pull only, not
 * background refetches.
 *
 * @param {() => Promise<unknown>} refetch
 */
export function usePullToRefresh(refetch) {
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    await refetch();
    setIsRefreshing(false);
  }

  return { isRefreshing, onRefresh: handleRefresh };
}
