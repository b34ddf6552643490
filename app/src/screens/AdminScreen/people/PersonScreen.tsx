import type { ReactElement } from 'react';
import {
  useGetAccountQuery,
  useGetTeamSummariesQuery,
} from '../../../api/people';
import { LoadingOrError } from '../../../components/LoadingOrError';
import type { AdminScreenProps } from '../../../constants/routes';
import { PersonForm } from './PersonForm';

export function PersonScreen({
  route,
  navigation,
}: AdminScreenProps<'AdminPerson'>): ReactElement {
  const accountQuery = useGetAccountQuery(route.params.id);
  const teamsQuery = useGetTeamSummariesQuery();
  const account = accountQuery.currentData;
  if (!account) return <LoadingOrError query={accountQuery} />;
  if (!teamsQuery.data) return <LoadingOrError query={teamsQuery} />;

  return (
    <PersonForm
      key={account.id}
      account={account}
      teams={teamsQuery.data}
      onDone={() => {
        if (navigation.isFocused()) navigation.goBack();
      }}
    />
  );
}
