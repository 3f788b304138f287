import { patchProfile, putPassword } from '../../api/account/account.api';
import { createRemoteCall, createSyncedWrite, remoteApi } from '../baseApi';

export const { useUpdateProfileMutation, useChangePasswordMutation } = remoteApi.injectEndpoints({
  endpoints: (build) => ({
    updateProfile: build.mutation(createSyncedWrite(patchProfile)),
    changePassword: build.mutation(createRemoteCall(putPassword)),
  }),
});
