import { baseApi, LIST_ID } from './baseApi';
import {
  vNotificationSummary,
  vPageNotificationSummary,
  vUnreadCount,
} from './generated/schemas';
import { buildPagedQuery } from './pagination';

const LIST_TAGS = [{ type: 'Notification', id: LIST_ID }];

export const notificationsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listNotifications: build.infiniteQuery({
      ...buildPagedQuery('/notifications'),
      responseSchema: vPageNotificationSummary,
      providesTags: LIST_TAGS,
    }),
    countUnreadNotifications: build.query({
      query: () => '/notifications/unread-count',
      responseSchema: vUnreadCount,
      providesTags: LIST_TAGS,
    }),
    getNotification: build.query({
      query: notificationId => `/notifications/${notificationId}`,
      responseSchema: vNotificationSummary,
    }),
    markNotificationRead: build.mutation({
      query: notificationId => ({
        url: `/notifications/${notificationId}/read`,
        method: 'POST',
      }),
      invalidatesTags: LIST_TAGS,
    }),
    markAllNotificationsRead: build.mutation({
      query: () => ({ url: '/notifications/read-all', method: 'POST' }),
      invalidatesTags: LIST_TAGS,
    }),
  }),
});

export const {
  useListNotificationsInfiniteQuery,
  useCountUnreadNotificationsQuery,
  useMarkNotificationReadMutation,
  useMarkAllNotificationsReadMutation,
} = notificationsApi;
