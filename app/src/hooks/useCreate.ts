import { useMemo } from 'react';
import { isTemporary, toApiError } from '../helpers/apiError';
import { fieldNames, isSameValue } from '../helpers/changedFields';
import { newId } from '../helpers/newId';
import { useSavedFields, type SavedFields } from './useSavedFields';

type Options<Fields, Reply> = {
  /** Sends the POST. For an id that it knows, the server stores nothing new and replies with what it has. */
  send: (fields: Fields, id: string) => Promise<Reply>;
  /** `save` of `useEdit`. Leave it out if the server itself stores a correction, or there can be none. */
  amend?: (seen: Fields & { id: string }, edited: Fields) => Promise<unknown>;
};

export type Creation<Fields, Reply> = {
  /** Resolves to the reply to the POST, once any correction is stored too. Rejects with the refusal. */
  create: (fields: Fields) => Promise<Reply>;
  /** The id of a try that may have been stored. */
  unansweredId: string | undefined;
  /** What that try held. Start the form with it, and say so with `UnansweredNotice`. */
  unanswered: Fields | undefined;
  /** Makes the next `create` a separate one. */
  startAnother: () => void;
};

/** What the writer saw of each field: the stored value if one of their tries put it there. */
function asWritten<Fields extends object>(
  stored: Partial<Fields>,
  tries: [Fields, ...Fields[]],
): Fields {
  const seen = { ...tries[0] };
  for (const name of fieldNames(seen)) {
    const own = tries.find((sent) => isSameValue(sent[name], stored[name]));
    if (own) seen[name] = own[name];
  }
  return seen;
}

/**
 * Creates a thing once. Its id stays on the device, under `formId`, until the server has answered
 * for good, so Cancel or a reload does not make a second. If an earlier try was stored after all,
 * whatever has been corrected since is amended.
 *
 *     const { create, unanswered, startAnother } = useCreate('create-team', {
 *       send: (fields: TeamNameBody, id) => createTeam({ id, ...fields }).unwrap(),
 *       amend: edit.save,
 *     });
 */
export function useCreate<Fields extends object, Reply>(
  formId: string,
  options: Options<Fields, Reply>,
): Creation<Fields, Reply> {
  return useCreateKeptIn(useSavedFields(formId), options);
}

/** `useCreate` with another place for the id. It is kept as `text`, where `useSavedText` finds it. */
export function useCreateKeptIn<Fields extends object, Reply>(
  [saved, keep]: SavedFields,
  { send, amend }: Options<Fields, Reply>,
): Creation<Fields, Reply> {
  const earlier = useMemo(
    () => JSON.parse(saved?.tries ?? '[]') as Fields[],
    [saved],
  );

  async function create(fields: Fields): Promise<Reply> {
    const id = saved?.text ?? newId();
    const [first = fields, ...later] = [...earlier, fields];
    keep({ text: id, tries: JSON.stringify([first, ...later]) });

    const reply = await send(fields, id).catch((thrown: unknown) => {
      const error = toApiError(thrown);
      const isSpent = ['removed', 'id_taken'].includes(error.code);
      // A refusal of this try says nothing about an earlier one.
      if (!isTemporary(error)) keep(isSpent ? undefined : saved);
      throw error;
    });
    if (amend && earlier.length > 0) {
      const seen = asWritten(reply as Partial<Fields>, [first, ...later]);
      if (!isSameValue(seen, fields)) await amend({ ...seen, id }, fields);
    }
    keep(undefined);
    return reply;
  }

  return {
    create,
    unansweredId: saved?.text,
    unanswered: earlier.at(-1),
    startAnother: () => keep(undefined),
  };
}
