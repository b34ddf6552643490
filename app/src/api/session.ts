import type { Me } from '@frontline/core';
import { client } from './client';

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
