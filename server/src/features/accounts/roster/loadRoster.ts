import {
  phrase,
  ROSTER_LIMITS,
  toUnmet,
  type Roster,
  type RosterItem,
  type RosterMapping,
} from '@frontline/core';
import type { Catalog } from '@frontline/core/catalog';
import { refuseUnmet } from '../../../platform/http/errors.ts';
import type { CallerScope } from '../../../platform/scope.ts';
import { inParts } from '../people/inParts.ts';
import { readEntries, type Entry } from './entries.ts';
import { layOut } from './layout.ts';
import {
  findNewTeams,
  numbersIn,
  planRows,
  type Circumstances,
  type Step,
} from './plan.ts';
import {
  findForeignAddresses,
  listMembers,
  listNamedTeams,
} from './queries.ts';
import { readTable } from './table/readTable.ts';
import { writeSteps } from './writeSteps.ts';

export interface RosterRequest {
  mapping?: RosterMapping;
  preview?: boolean;
  fromLine?: number;
  toLine?: number;
}

const addressesIn = (entries: Entry[]) =>
  entries.flatMap(({ email }) => email ?? []);

function toItem(
  { entry, person, outcome, userId, before, notes }: Step,
  words: Catalog,
): RosterItem {
  const { displayName, employeeNumber, email, teams, role, locale } =
    person ?? entry;
  return {
    line: entry.line,
    outcome,
    userId: userId ?? null,
    ...{ displayName, employeeNumber, email, teams, role, locale },
    before,
    notes: notes.map((note) => toUnmet(words, note)),
  };
}

/** Each part is decided again under the lock, since another admin may have changed these people. */
async function carryOut(
  scope: CallerScope,
  steps: Step[],
  circumstances: Circumstances,
): Promise<Step[]> {
  const changes = steps.filter(
    ({ outcome }) => outcome === 'created' || outcome === 'updated',
  );
  const written = await inParts(scope, changes, async (tx, part) => {
    const entries = part.map(({ entry }) => entry);
    const members = await listMembers(tx, {
      ids: part.flatMap(({ userId }) => userId ?? []),
      numbers: numbersIn(entries),
      emails: addressesIn(entries),
    });
    const teams = await listNamedTeams(tx);
    const plan = planRows(entries, members, teams, circumstances);
    return writeSteps(tx, plan.steps, teams);
  });
  const byEntry = new Map(written.map((step) => [step.entry, step]));
  return steps.map((step) => byEntry.get(step.entry) ?? step);
}

/** Adds and updates the people of a file, and mails nobody. Sending it again finishes a load that failed. */
export async function loadRoster(
  scope: CallerScope,
  file: Uint8Array,
  { mapping = {}, preview, fromLine = 0, toLine = Infinity }: RosterRequest,
  words: Catalog,
): Promise<Roster> {
  const layout = layOut(await readTable(file), mapping);
  const teams = await listNamedTeams(scope);
  const entries = readEntries(
    layout,
    teams.map(({ name }) => name),
  );
  const circumstances = {
    callerId: scope.caller.id,
    listed: new Set(numbersIn(entries)),
    foreignAddresses: await findForeignAddresses(scope, addressesIn(entries)),
  };
  const members = await listMembers(scope);
  const plan = planRows(entries, members, teams, circumstances);

  const unmet = [...layout.unmet];
  const limit = ROSTER_LIMITS.newTeams;
  if (findNewTeams(plan.steps, teams).length > limit)
    unmet.push(phrase('too_many_teams', { limit }));
  if (!preview) refuseUnmet(unmet);
  const isUsable = unmet.length === 0;

  const planned = plan.steps.filter(
    ({ entry: { line } }) => isUsable && line >= fromLine && line <= toLine,
  );
  const steps = preview
    ? planned
    : await carryOut(scope, planned, circumstances);
  const count = (outcome: Step['outcome']) =>
    steps.filter((step) => step.outcome === outcome).length;
  return {
    ...layout.shown,
    unmet: unmet.map((note) => toUnmet(words, note)),
    notes: layout.notes.map((note) => toUnmet(words, note)),
    items: steps.map((step) => toItem(step, words)),
    created: count('created'),
    updated: count('updated'),
    unchanged: count('unchanged'),
    skipped: count('skipped'),
    newTeams: findNewTeams(steps, teams),
    missing: members
      .filter(
        ({ id, active }) =>
          isUsable && active && id !== scope.caller.id && !plan.named.has(id),
      )
      .slice(0, ROSTER_LIMITS.rows)
      .map(({ id, displayName, employeeNumber, email, role }) => ({
        id,
        displayName,
        employeeNumber,
        email,
        role,
      })),
  };
}
