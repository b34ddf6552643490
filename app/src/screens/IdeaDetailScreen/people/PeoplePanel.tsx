import {
  hasRoom,
  MAX_PEOPLE_ON_IDEA,
  type Idea,
  type Person,
} from '@frontline/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { Panel } from '../../../components/Panel';
import { Text } from '../../../components/Text';
import { useMe } from '../../../hooks/useMe';
import { useOnline } from '../../../hooks/useOnline';
import { colors } from '../../../theme';
import { AskToJoin } from './AskToJoin';
import { HelpWanted } from './HelpWanted';
import { InviteSheet } from './InviteSheet';
import { JoinRequest } from './JoinRequest';
import { RemovePersonSheet } from './RemovePersonSheet';

type Props = { idea: Idea };

export function PeoplePanel({ idea }: Props): ReactElement {
  const { t } = useTranslation();
  const me = useMe();
  const online = useOnline();
  const [inviting, setInviting] = useState<{ applicant?: Person }>();
  const [removing, setRemoving] = useState<Person>();
  const { can } = idea;
  const whyNotAccept =
    !can.invite &&
    t(can.removePeople ? 'people.makeRoom' : 'people.authorMakesRoom');

  function removeButtonFor(person: Person) {
    const buttonProps = {
      disabled: !online,
      onPress: () => setRemoving(person),
    };
    if (person.id === me.id)
      return (
        can.leave && (
          <Button variant="quiet" label={t('people.leave')} {...buttonProps} />
        )
      );
    return (
      can.removePeople &&
      person.id !== idea.authorId && (
        <IconButton
          icon="user-minus"
          color={colors.textMuted}
          label={t('people.remove', { name: person.displayName })}
          {...buttonProps}
        />
      )
    );
  }

  function roleOf({ id, active }: Idea['people'][number]) {
    if (!active) return t('people.deactivated');
    return t(id === idea.authorId ? 'people.author' : 'people.collaborator');
  }

  return (
    <Panel
      title={t('people.title')}
      action={
        can.invite && (
          <Button
            variant="quiet"
            icon="user-plus"
            label={t('people.invite')}
            disabled={!online}
            onPress={() => setInviting({})}
          />
        )
      }
    >
      {can.answerRequests &&
        idea.joinRequests.map((applicant) => (
          <JoinRequest
            key={applicant.id}
            ideaId={idea.id}
            applicant={applicant}
            whyNotAccept={whyNotAccept}
            onAccept={() => setInviting({ applicant })}
          />
        ))}
      <View>
        {idea.people.map((person) => (
          <ListRow
            key={person.id}
            leading={<Avatar person={person} size={40} />}
            title={
              person.id === me.id
                ? t('people.you', { name: person.displayName })
                : person.displayName
            }
            subtitle={roleOf(person)}
            trailing={removeButtonFor(person)}
          />
        ))}
      </View>
      {can.edit && !hasRoom(idea) && (
        <Text variant="meta">
          {t('people.full', { count: MAX_PEOPLE_ON_IDEA })}
        </Text>
      )}
      <AskToJoin idea={idea} />
      {can.advance && <HelpWanted idea={idea} />}
      {inviting && (
        <InviteSheet
          idea={idea}
          {...inviting}
          onClose={() => setInviting(undefined)}
        />
      )}
      {removing && (
        <RemovePersonSheet
          ideaId={idea.id}
          person={removing}
          onClose={() => setRemoving(undefined)}
        />
      )}
    </Panel>
  );
}
