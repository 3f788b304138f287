import {
  type BusinessDeletion,
  type PasswordResetConfirmation,
  postBusinessDeletion,
  postPasswordReset,
  postPasswordResetRequest,
} from '../../api/account/account.api';
import {
  type InvitationAcceptance,
  type InvitationPreview,
  postInvitationAcceptance,
  postInvitationPreview,
} from '../../api/staff/staff.api';
import { listUploads } from '../../storage/mediaUploads';
import { removeUpload } from '../../sync/MediaUploader';
import { requireSession } from '../services';
import { endSession, startSession } from '../session/sessionThunks';
import type { AppThunk } from '../storeTypes';

export function previewInvitation(code: string): AppThunk<Promise<InvitationPreview>> {
  return (_dispatch, _getState, { publicHttpClient }) => postInvitationPreview(publicHttpClient, code);
}

export function acceptInvitation(request: InvitationAcceptance): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { publicHttpClient }) =>
    dispatch(startSession(await postInvitationAcceptance(publicHttpClient, request)));
}

export function requestPasswordReset(email: string): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { publicHttpClient }) => postPasswordResetRequest(publicHttpClient, email);
}

export function resetPassword(request: PasswordResetConfirmation): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { publicHttpClient }) =>
    dispatch(startSession(await postPasswordReset(publicHttpClient, request)));
}

export function deleteBusiness(request: BusinessDeletion): AppThunk<Promise<void>> {
  return async (dispatch, _getState, services) => {
    const session = requireSession(services);
    // A sync in flight or the WebSocket would otherwise report the deletion first, as an expired session.
    const lastSync = session.syncChanges();
    session.pause();
    await lastSync;
    try {
      await postBusinessDeletion(session.httpClient, request);
    } catch (error) {
      if (services.session === session) session.resume();
      throw error;
    }
    try {
      for (const upload of await session.database.read(listUploads)) {
        await removeUpload(session, services.dependencies.mediaDevice.files, upload);
      }
      await services.dependencies.clearRecordCaches([session.user.id]);
    } finally {
      await dispatch(endSession('deleted'));
    }
  };
}
