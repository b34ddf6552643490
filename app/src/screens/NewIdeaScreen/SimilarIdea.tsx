import { mayAskToJoin, type IdeaCard } from '@frontline/core';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAskToJoinMutation } from '../../api/collaborators';
import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/ErrorNotice';
import { ListRow } from '../../components/ListRow';
import type { RootNavigation } from '../../constants/routes';
import { useMe } from '../../hooks/useMe';

type Props = { idea: IdeaCard };

export const SimilarIdea = memo(function SimilarIdea({
  idea,
}: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const me = useMe();
  const [askToJoin, { isLoading, isSuccess, error }] = useAskToJoinMutation();

  return (
    <View>
      <ListRow
        title={idea.title}
        subtitle={t('newIdea.similarMeta', {
          step: t(`steps.${idea.step}`),
          team: idea.teamName,
        })}
        onPress={() => navigation.navigate('IdeaDetail', { id: idea.id })}
      />
      <ErrorNotice error={error} />
      {mayAskToJoin(me.id, idea) && (
        <Button
          variant="secondary"
          icon={isSuccess ? 'check' : 'user-plus'}
          label={t(isSuccess ? 'newIdea.asked' : 'newIdea.askToJoin')}
          busy={isLoading}
          disabled={isSuccess}
          onPress={() => askToJoin(idea.id)}
          style={styles.join}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({ join: { alignSelf: 'flex-start' } });
