import { useRef, useState, type ReactElement } from 'react';
import {
  TwoVersions,
  type Resolutions,
  type Versions,
} from '../components/TwoVersions';
import { isTemporary, toApiError } from '../helpers/apiError';
import { fieldNames, isSameValue, pickFields } from '../helpers/changedFields';

type EditedField<Value> = {
  label: string;
  /** The value in words. By default it is shown as it is. */
  describe?: (value: Value) => string;
  /** Offers Keep both. For text it is `mergeText` or `mergeLine`. */
  merge?: (original: Value, theirs: Value, mine: Value) => Value;
};

export type Change<Fields> = Partial<Fields> & { expected: Partial<Fields> };

export type EditOptions<Fields> = {
  fields: { [Name in keyof Fields]: EditedField<Fields[Name]> };
  /** Sends the PATCH, and resolves to what is stored after it. */
  send: (change: Change<Fields>, id: string) => Promise<Fields>;
  /** Asks the server, not the cache, for what is stored: see `api/latest.ts`. */
  latest: (id: string) => Promise<Fields>;
};

export type Edit<Fields> = {
  /**
   * Resolves to what is stored. Rejects with the server's refusal, which is the conflict itself if
   * the person closes Two versions. The id of `seen` is passed on to `send` and `latest`.
   */
  save: (seen: Fields & { id?: string }, edited: Fields) => Promise<Fields>;
  /** Render this inside the form. */
  twoVersions: ReactElement | null;
};

type Question = {
  versions: Versions[];
  answer: (choices?: Resolutions) => void;
};

/**
 * Saves an edit so that it overwrites nothing unseen. Only changed fields are sent, each with the
 * value that the writer saw. If someone else has changed one, the writer chooses.
 *
 *     const { save, twoVersions } = useEdit<{ name: string }>({
 *       fields: { name: { label: t('admin.name') } },
 *       send: (change, id) => rename({ id, ...change }).unwrap(),
 *       latest: (id) => dispatch(latest.team(id)),
 *     });
 *     await save(teamAsItWasWhenTheFormOpened, { name });
 *
 * For a form that stays open and follows the server, use `useEditForm`.
 */
export function useEdit<Fields extends object>({
  fields,
  send,
  latest,
}: EditOptions<Fields>): Edit<Fields> {
  type Name = keyof Fields & string;
  const [question, setQuestion] = useState<Question>();
  // Changes that got no reply. The server may hold any of them, and they are no one else's.
  const unanswered = useRef<{ id: string; sent: Partial<Fields> }[]>([]);
  const wasSent = (id: string, name: Name) =>
    unanswered.current
      .filter((change) => change.id === id && name in change.sent)
      .map(({ sent }) => sent);

  function versionsOf(name: Name, seen: Fields, theirs: Fields, mine: Fields) {
    const {
      label,
      merge,
      describe = (value: unknown) => String(value ?? ''),
    } = fields[name];
    return {
      name,
      label,
      theirs: describe(theirs[name]),
      mine: describe(mine[name]),
      both: merge && describe(merge(seen[name], theirs[name], mine[name])),
    };
  }

  /** What to store, now that the server holds `theirs`. Undefined if the person does not choose. */
  async function reconcile(
    id: string,
    seen: Fields,
    theirs: Fields,
    mine: Fields,
  ) {
    const wanted = { ...theirs };
    const clashes: Name[] = [];
    for (const name of touched(id, seen, mine)) {
      const known = [seen, mine, ...wasSent(id, name)];
      if (known.some((values) => isSameValue(values[name], theirs[name])))
        wanted[name] = mine[name];
      else clashes.push(name);
    }
    if (clashes.length === 0) return wanted;

    const choices = await new Promise<Resolutions | undefined>((answer) =>
      setQuestion({
        versions: clashes.map((name) => versionsOf(name, seen, theirs, mine)),
        answer,
      }),
    );
    setQuestion(undefined);
    if (!choices) return undefined;
    for (const name of clashes) {
      const { merge } = fields[name];
      if (choices[name] === 'mine') wanted[name] = mine[name];
      if (choices[name] === 'both' && merge)
        wanted[name] = merge(seen[name], theirs[name], mine[name]);
    }
    return wanted;
  }

  function touched(id: string, seen: Fields, edited: Fields): Name[] {
    return fieldNames(fields).filter(
      (name) =>
        !isSameValue(seen[name], edited[name]) || wasSent(id, name).length > 0,
    );
  }

  async function store(
    id: string,
    seen: Fields,
    wanted: Fields,
    typed: Fields,
  ): Promise<Fields> {
    const names = touched(id, seen, wanted);
    if (names.length === 0) return latest(id);
    try {
      const expected = pickFields(seen, names);
      return await send({ ...pickFields(wanted, names), expected }, id);
    } catch (thrown) {
      const error = toApiError(thrown);
      if (isTemporary(error)) {
        // A value that holds someone else's words must not later be replaced without a question.
        const own = names.filter((name) =>
          isSameValue(wanted[name], typed[name]),
        );
        unanswered.current.push({ id, sent: pickFields(wanted, own) });
      }
      if (error.code !== 'edit_conflict') throw error;
      const theirs = await latest(id);
      if (names.every((name) => isSameValue(seen[name], theirs[name])))
        throw error;
      const next = await reconcile(id, seen, theirs, wanted);
      if (!next) throw error;
      return store(id, theirs, next, typed);
    }
  }

  return {
    save: async (seen, edited) => {
      const { id = '' } = seen;
      const stored = await store(id, seen, edited, edited);
      unanswered.current = unanswered.current.filter(
        (change) => change.id !== id,
      );
      return stored;
    },
    twoVersions: question ? (
      <TwoVersions
        fields={question.versions}
        onResolve={question.answer}
        onClose={() => question.answer()}
      />
    ) : null,
  };
}
