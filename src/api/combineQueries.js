/**
 * Joins RTK Query hook results into one for `QueryView`. Its data is the array
 * of their data, once all have loaded.
 */
export function combineQueries(...queries) {
  const dataList = queries.map(query => query.currentData);
  return {
    currentData: dataList.includes(undefined) ? undefined : dataList,
    error: queries.find(query => query.error)?.error,
    isFetching: queries.some(query => query.isFetching),
    refetch: () => Promise.all(queries.map(query => query.refetch())),
  };
}
