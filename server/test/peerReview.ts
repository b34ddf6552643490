import type { Client } from './client.ts';

/** The person's inbox entry about an idea, with every kind that was folded into it. */
export async function entryOf(person: Client, ideaId: string) {
  const { items } = await person.get('/inbox');
  const entry = items.find((item) => item.ideaId === ideaId);
  return { ...entry, kinds: entry ? [entry.kind, ...entry.otherKinds] : [] };
}

/** Which of these people have heard this kind of notice about the idea, by name. */
export async function whoHeard(
  kind: string,
  ideaId: string,
  people: (Client & { displayName: string })[],
): Promise<string[]> {
  const entries = await Promise.all(people.map((one) => entryOf(one, ideaId)));
  return people
    .filter((_, index) => entries[index]!.kinds.includes(kind))
    .map(({ displayName }) => displayName);
}

/** A request's status and, if it was refused, its code: `403 own_idea`. */
export async function outcomeOf(
  person: Client,
  url: string,
  body: object = {},
): Promise<string> {
  const reply = await person.request('POST', url, body);
  return [reply.status, reply.body.code].filter(Boolean).join(' ');
}
