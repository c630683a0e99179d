const PAGE_SIZE = 20;
const MAX_PAGE_SIZE = 200;

/**
 * Options of a `build.infiniteQuery` over a cursor-paginated route. The hook's
 * argument becomes the query parameters.
 *
 * @example
 * listOrders: build.infiniteQuery({
 *   ...buildPagedQuery('/orders'),
 *   responseSchema: vOrderPage,
 *   providesTags: [{ type: 'Order', id: LIST_ID }],
 * })
 */
export function buildPagedQuery(url) {
  return {
    infiniteQueryOptions: {
      initialPageParam: null,
      getNextPageParam: lastPage => lastPage.nextCursor,
    },
    query: ({ queryArg, pageParam }) => ({
      url,
      params: { ...queryArg, cursor: pageParam, limit: PAGE_SIZE },
    }),
  };
}

/**
 * Options of a `build.query` that joins all pages of a short list into one, so
 * that `responseSchema` is the page schema and the list is `data.items`.
 */
export function buildWholeListQuery(url) {
  return {
    async queryFn(params, _api, _extraOptions, baseQuery) {
      let items = [];
      let cursor = null;
      do {
        const { data, error } = await baseQuery({
          url,
          params: { ...params, cursor, limit: MAX_PAGE_SIZE },
        });
        if (error) {
          return { error };
        }
        items = items.concat(data.items);
        cursor = data.nextCursor;
      } while (cursor);
      return { data: { items, nextCursor: null } };
    },
  };
}
