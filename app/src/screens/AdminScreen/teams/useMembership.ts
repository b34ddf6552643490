import { useSetMembershipMutation } from '../../../api/people';
import { errorMessage } from '../../../helpers/errorMessage';
import { showToast } from '../../../helpers/toast';

/** Gives a function that adds or removes someone, tells of a failure, and says whether it worked. */
export function useMembership(
  teamId: string,
): (userId: string, isMember: boolean) => Promise<boolean> {
  const [setMembership] = useSetMembershipMutation();
  return async (userId, isMember) => {
    const { error } = await setMembership({ teamId, userId, isMember });
    if (error) showToast(errorMessage(error), 'error');
    return !error;
  };
}
