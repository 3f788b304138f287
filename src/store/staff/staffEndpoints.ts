import { deleteInvitation, fetchInvitations, patchUser, postInvitation } from '../../api/staff/staff.api';
import { createRemoteCall, createSyncedWrite, remoteApi } from '../baseApi';

export const {
  useListInvitationsQuery,
  useCreateInvitationMutation,
  useRevokeInvitationMutation,
  useUpdateUserMutation,
} = remoteApi.enhanceEndpoints({ addTagTypes: ['Invitations'] }).injectEndpoints({
  endpoints: (build) => ({
    // The argument is the business's version, so an acceptance on another device reloads the list.
    listInvitations: build.query({
      ...createRemoteCall((httpClient, _version: number) => fetchInvitations(httpClient)),
      providesTags: ['Invitations'],
    }),
    createInvitation: build.mutation({
      ...createRemoteCall(postInvitation),
      invalidatesTags: ['Invitations'],
    }),
    revokeInvitation: build.mutation({
      ...createRemoteCall(deleteInvitation),
      invalidatesTags: ['Invitations'],
    }),
    updateUser: build.mutation(createSyncedWrite(patchUser)),
  }),
});
