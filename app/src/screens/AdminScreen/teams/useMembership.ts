import type { Account } from '@frontline/core';
import { t } from 'i18next';
import {
  latestAccount,
  useChangeAccountMutation,
  useGetTeamSummariesQuery,
  useSetMembershipMutation,
} from '../../../api/people';
import { afterLostReply } from '../../../helpers/afterLostReply';
import { errorMessage } from '../../../helpers/errorMessage';
import { showToast } from '../../../helpers/toast';
import { useAppDispatch } from '../../../hooks/useStore';

type Membership = Record<'add' | 'remove', (account: Account) => void>;

const showFailure = (error: unknown) => showToast(errorMessage(error), 'error');

/** Adds someone to a team, or removes them and offers Undo. */
export function useMembership(teamId: string): Membership {
  const dispatch = useAppDispatch();
  const [setMembership] = useSetMembershipMutation();
  const [changeAccount] = useChangeAccountMutation();
  const { data: teams } = useGetTeamSummariesQuery();
  const generalId = teams?.find(({ isGeneral }) => isGeneral)?.id;
  const lookUp = (id: string, isMember: boolean) => async () => {
    const stored = await dispatch(latestAccount(id));
    return stored.teamIds.includes(teamId) === isMember ? stored : undefined;
  };
  const set = ({ id }: Account, isMember: boolean) =>
    afterLostReply(
      setMembership({ teamId, userId: id, isMember }).unwrap(),
      lookUp(id, isMember),
    );

  function undo(before: Account, after: Account) {
    // Someone who lost their only team was put in General, and leaves it again.
    const kept = after.teamIds.filter(
      (id) => id !== generalId || before.teamIds.includes(id),
    );
    const restoring = changeAccount({
      id: after.id,
      teamIds: [...kept, teamId],
      expected: { teamIds: after.teamIds },
    }).unwrap();
    afterLostReply(restoring, lookUp(after.id, true)).catch(showFailure);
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
