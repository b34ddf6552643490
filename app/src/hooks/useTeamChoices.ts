import { useMemo } from 'react';
import { useGetTeamsQuery } from '../api/me';
import { useMe } from './useMe';

/** The organization's teams for a `SelectField`. The person's own come first, and are there offline too. */
export function useTeamChoices(): { value: string; label: string }[] {
  const { teams: own } = useMe();
  const { data: all } = useGetTeamsQuery();
  return useMemo(() => {
    const others = all?.filter(({ id }) => !own.some((team) => team.id === id));
    return [...own, ...(others ?? [])].map(({ id, name }) => ({
      value: id,
      label: name,
    }));
  }, [own, all]);
}
