import type { Board } from '@frontline/core';
import { client } from './client';
import { readEventStream } from './eventStream';

/** What a wall link's address holds. */
export type WallAddress = { server: string; teamId: string; token: string };

const boardPath = (teamId: string) =>
  `/teams/${encodeURIComponent(teamId)}/board`;

export async function fetchWallBoard(
  { server, teamId, token }: WallAddress,
  signal: AbortSignal,
): Promise<Board> {
  const url = server + boardPath(teamId);
  return (await client.get<Board>(url, { token, signal })).data;
}

/** Resolves when the stream has ended, however it did. */
export function readWallEvents(
  wall: WallAddress,
  onChange: () => void,
  signal: AbortSignal,
): Promise<void> {
  const path = `${boardPath(wall.teamId)}/events`;
  return readEventStream(wall, onChange, signal, path);
}

/** The wall's page as the server gives it now. Empty without an answer. */
export async function fetchWallPage(server: string): Promise<string> {
  try {
    const response = await fetch(`${server}/wall`, { cache: 'no-cache' });
    return response.ok && !response.redirected ? await response.text() : '';
  } catch {
    return '';
  }
}

export function newIdeaUrl({ server, teamId }: WallAddress): string {
  return `${server}/app/new?teamId=${teamId}`;
}
