import type { Schemas, User } from '../../domain/records';
import type { AuthTokens } from '../auth/auth.api';
import type { HttpClient } from '../httpClient';

export type Invitation = Schemas['Invitation'];
export type InvitationPreview = Schemas['InvitationPreview'];
export type InvitationAcceptance = Schemas['InvitationAcceptance'];
export type UserUpdate = Schemas['UserUpdate'] & { id: string };

export function patchUser(httpClient: HttpClient, { id, ...data }: UserUpdate): Promise<User> {
  return httpClient.request({ method: 'PATCH', url: `/users/${id}`, data });
}

export function fetchInvitations(httpClient: HttpClient): Promise<Schemas['InvitationPage']> {
  return httpClient.request({ method: 'GET', url: '/invitations' });
}

export function postInvitation(
  httpClient: HttpClient,
  data: Schemas['InvitationCreate'],
): Promise<Invitation> {
  return httpClient.request({ method: 'POST', url: '/invitations', data });
}

export function deleteInvitation(httpClient: HttpClient, invitationId: string): Promise<void> {
  return httpClient.request({ method: 'DELETE', url: `/invitations/${invitationId}` });
}

export function postInvitationPreview(httpClient: HttpClient, code: string): Promise<InvitationPreview> {
  return httpClient.request({ method: 'POST', url: '/invitations/preview', data: { code } });
}

export function postInvitationAcceptance(
  httpClient: HttpClient,
  data: InvitationAcceptance,
): Promise<AuthTokens> {
  return httpClient.request({ method: 'POST', url: '/invitations/accept', data });
}
