import { baseApi } from './baseApi';
import { vPageVetLinkSummary, vVetLinkSummary } from './generated/schemas';
import { buildWholeListQuery } from './pagination';

// A link determines which farms, orders, reports and shares exist for both of its users.
const ACCESS_TAGS = ['VetLink', 'Business', 'Order', 'Report'];

export const vetLinksApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listVetLinks: build.query({
      ...buildWholeListQuery('/vet-links'),
      responseSchema: vPageVetLinkSummary,
      providesTags: ['VetLink'],
    }),
    inviteVet: build.mutation({
      query: data => ({ url: '/vet-links', method: 'POST', data }),
      responseSchema: vVetLinkSummary,
      invalidatesTags: ['VetLink'],
    }),
    updateVetLink: build.mutation({
      query: ({ linkId, ...data }) => ({
        url: `/vet-links/${linkId}`,
        method: 'PUT',
        data,
      }),
      invalidatesTags: ['VetLink'],
    }),
    revokeVetLink: build.mutation({
      query: linkId => ({ url: `/vet-links/${linkId}`, method: 'DELETE' }),
      invalidatesTags: ACCESS_TAGS,
    }),
    acceptInvitation: build.mutation({
      query: linkId => ({ url: `/vet-links/${linkId}/accept`, method: 'POST' }),
      invalidatesTags: ACCESS_TAGS,
    }),
    declineInvitation: build.mutation({
      query: linkId => ({
        url: `/vet-links/${linkId}/decline`,
        method: 'POST',
      }),
      invalidatesTags: ['VetLink'],
    }),
  }),
});

export const {
  useListVetLinksQuery,
  useInviteVetMutation,
  useUpdateVetLinkMutation,
  useRevokeVetLinkMutation,
  useAcceptInvitationMutation,
  useDeclineInvitationMutation,
} = vetLinksApi;

/** Splits `VetLinkSummary` items by status. */
export function groupLinks(links) {
  return {
    activeLinks: links.filter(link => link.status === 'active'),
    invitations: links.filter(link => link.status === 'invited'),
  };
}
