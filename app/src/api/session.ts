import type { Me } from '@frontline/core';
import type { ApiThunk } from './baseApi';
import { client, request } from './client';

export function keepSessionAlive(): ApiThunk<unknown> {
  return request({ method: 'POST', url: '/auth/keep-alive' });
}

// These take the token as an argument, because they run while the store holds no session.
type Credentials = { server: string; token: string };

export async function fetchProfile({
  server,
  token,
}: Credentials): Promise<Me> {
  return (await client.get<Me>(`${server}/me`, { token })).data;
}

export async function revokeToken({
  server,
  token,
}: Credentials): Promise<void> {
  await client.post(`${server}/auth/signout`, {}, { token });
}
