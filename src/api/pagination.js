const PAGE_SIZE = 20;
const MAX_PAGE_SIZE = 200;

/**
 * A URL, whose query parameters are the hook's argument, or a function that
 * builds both from that argument.
 *
 * @typedef {string | ((argument: any) => { url: string, params?: object })} ListRoute
 */

/** @param {ListRoute} route */
function buildPageRequest(route, argument, pageParams) {
  const { url, params } =
    typeof route === 'string'
      ? { url: route, params: argument }
      : route(argument);
  return { url, params: { ...params, ...pageParams } };
}

/**
 * Options of a `build.infiniteQuery` over a cursor-paginated route.
 *
 * @example
 * listOrders: build.infiniteQuery({
 *   ...buildPagedQuery('/orders'),
 *   responseSchema: vPageOrderSummary,
 *   providesTags: [{ type: 'Order', id: LIST_ID }],
 * })
 *
 * @param {ListRoute} route
 */
export function buildPagedQuery(route) {
  return {
    infiniteQueryOptions: {
      initialPageParam: null,
      getNextPageParam: lastPage => lastPage.nextCursor,
    },
    query: ({ queryArg, pageParam }) =>
      buildPageRequest(route, queryArg, {
        cursor: pageParam,
        limit: PAGE_SIZE,
      }),
  };
}

/**
 * Options of a `build.query` that joins all pages of a short list into one, so
 * that `responseSchema` is the page schema and the list is `data.items`.
 *
 * @param {ListRoute} route
 */
export function buildWholeListQuery(route) {
  return {
    async queryFn(argument, _api, _extraOptions, baseQuery) {
      let items = [];
      let cursor = null;
      do {
        const { data, error } = await baseQuery(
          buildPageRequest(route, argument, { cursor, limit: MAX_PAGE_SIZE }),
        );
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
