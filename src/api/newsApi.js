import { baseApi } from './baseApi';
import {
  vLabNewsDetail,
  vNewsDetail,
  vPageNewsSummary,
} from './generated/schemas';
import { buildPagedQuery } from './pagination';
import { uploadFile } from './uploads';

const TAGS = ['News'];

function buildItemMutation(query) {
  return { query, responseSchema: vLabNewsDetail, invalidatesTags: TAGS };
}

export const newsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listNews: build.infiniteQuery({
      ...buildPagedQuery('/news'),
      responseSchema: vPageNewsSummary,
      providesTags: TAGS,
    }),
    getLatestNews: build.query({
      query: () => ({ url: '/news', params: { limit: 1 } }),
      responseSchema: vPageNewsSummary,
      providesTags: TAGS,
    }),
    getNewsItem: build.query({
      query: newsItemId => `/news/${newsItemId}`,
      responseSchema: vNewsDetail,
      providesTags: TAGS,
    }),
    listLabNews: build.infiniteQuery({
      ...buildPagedQuery('/lab/news'),
      responseSchema: vPageNewsSummary,
      providesTags: TAGS,
    }),
    getLabNewsItem: build.query({
      query: newsItemId => `/lab/news/${newsItemId}`,
      responseSchema: vLabNewsDetail,
      // The editor copies the first response, which must not come from an earlier visit.
      keepUnusedDataFor: 0,
    }),
    saveNewsItem: build.mutation(
      buildItemMutation(({ newsItemId, ...data }) =>
        newsItemId
          ? { url: `/lab/news/${newsItemId}`, method: 'PUT', data }
          : { url: '/lab/news', method: 'POST', data },
      ),
    ),
    publishNewsItem: build.mutation(
      buildItemMutation(newsItemId => ({
        url: `/lab/news/${newsItemId}/publish`,
        method: 'POST',
      })),
    ),
    unpublishNewsItem: build.mutation(
      buildItemMutation(newsItemId => ({
        url: `/lab/news/${newsItemId}/unpublish`,
        method: 'POST',
      })),
    ),
    uploadNewsImage: build.mutation({
      queryFn: ({ newsItemId, file }, api) =>
        uploadFile({ url: `/lab/news/${newsItemId}/image`, file }, api),
      responseSchema: vLabNewsDetail,
      invalidatesTags: TAGS,
    }),
    removeNewsImage: build.mutation(
      buildItemMutation(newsItemId => ({
        url: `/lab/news/${newsItemId}/image`,
        method: 'DELETE',
      })),
    ),
    deleteNewsItem: build.mutation({
      query: newsItemId => ({
        url: `/lab/news/${newsItemId}`,
        method: 'DELETE',
      }),
      invalidatesTags: TAGS,
    }),
  }),
});

export const {
  useListNewsInfiniteQuery,
  useGetLatestNewsQuery,
  useGetNewsItemQuery,
  useListLabNewsInfiniteQuery,
  useGetLabNewsItemQuery,
  useLazyGetLabNewsItemQuery,
  useSaveNewsItemMutation,
  usePublishNewsItemMutation,
  useUnpublishNewsItemMutation,
  useUploadNewsImageMutation,
  useRemoveNewsImageMutation,
  useDeleteNewsItemMutation,
} = newsApi;
