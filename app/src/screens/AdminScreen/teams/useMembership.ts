import type { Account } from '@frontline/core';
import { t } from 'i18next';
import {
  useChangeAccountMutation,
  useGetTeamSummariesQuery,
  useSetMembershipMutation,
} from '../../../api/people';
import { errorMessage } from '../../../helpers/errorMessage';
import { showToast } from '../../../helpers/toast';

type Membership = Record<'add' | 'remove', (account: Account) => void>;

const showFailure = (error: unknown) => showToast(errorMessage(error), 'error');

/** Adds someone to a team, or removes them and offers Undo. */
export function useMembership(teamId: string): Membership {
  const [setMembership] = useSetMembershipMutation();
  const [changeAccount] = useChangeAccountMutation();
  const { data: teams } = useGetTeamSummariesQuery();
  const generalId = teams?.find(({ isGeneral }) => isGeneral)?.id;
  const set = ({ id }: Account, isMember: boolean) =>
    setMembership({ teamId, userId: id, isMember }).unwrap();

  function undo(before: Account, after: Account) {
    // Someone who lost their only team was put in General, and leaves it again.
    const kept = after.teamIds.filter(
      (id) => id !== generalId || before.teamIds.includes(id),
    );
    changeAccount({
      id: after.id,
      teamIds: [...kept, teamId],
      expected: { teamIds: after.teamIds },
    })
      .unwrap()
      .catch(showFailure);
  }

  function offerUndo(before: Account, after: Account) {
    const name = after.displayName;
    showToast(t('admin.teams.removed', { name }), 'success', {
      label: t('admin.teams.undo'),
      onPress: () => undo(before, after),
    });
  }

  return {
    add: (account) => void set(account, true).catch(showFailure),
    remove: (account) =>
      void set(account, false).then(
        (after) => offerUndo(account, after),
        showFailure,
      ),
  };
}
