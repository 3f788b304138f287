import { randomUUID } from 'node:crypto';

import type { components } from '../../src/types/openapi';
import { buildCredentials, type BusinessApi, type Credentials } from './BusinessApi';

type Schemas = components['schemas'];

export function createInvitation(
  api: BusinessApi,
  email: string,
  role: Schemas['Role'],
): Promise<Schemas['Invitation']> {
  return api.call('POST', '/invitations', { data: { id: randomUUID(), email, role } });
}

/** Invites a user and accepts the invitation. */
export async function addStaffMember(
  api: BusinessApi,
  role: Schemas['Role'],
  displayName = 'Hasan Aydın',
): Promise<{ id: string; credentials: Credentials }> {
  const credentials = buildCredentials();
  const { code } = await createInvitation(api, credentials.email, role);
  const data = { code, displayName, password: credentials.password };
  const { user } = await api.call<Schemas['AuthTokens']>('POST', '/invitations/accept', { data });
  return { id: user.id, credentials };
}
