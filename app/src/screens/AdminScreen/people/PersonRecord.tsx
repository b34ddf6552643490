import type { Account, LinkedIdea, PointEntry } from '@frontline/core';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  useGetIdeasOfPersonInfiniteQuery,
  useGetPointsOfPersonInfiniteQuery,
} from '../../../api/ledger';
import { Button } from '../../../components/Button';
import { FigureLine } from '../../../components/FigureLine';
import { ListRow } from '../../../components/ListRow';
import { Panel } from '../../../components/Panel';
import { ShowMore } from '../../../components/ShowMore';
import { Skeleton } from '../../../components/Skeleton';
import { Text } from '../../../components/Text';
import type { RootNavigation } from '../../../constants/routes';
import { formatNumber } from '../../../helpers/format';
import { usePagedList } from '../../../hooks/usePagedList';
import { HistoryLine } from '../../ScoreScreen/HistoryLine';
import { AdjustmentSheet } from './AdjustmentSheet';

type Props = { account: Account };

function OpenIdeas({ account }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const list = usePagedList<LinkedIdea>(
    useGetIdeasOfPersonInfiniteQuery(account.id),
  );
  return (
    <Panel title={t('admin.people.openIdeas')}>
      {!list.items && !list.error && <Skeleton count={1} />}
      {list.items?.length === 0 && (
        <Text variant="meta">{t('admin.people.noOpenIdeas')}</Text>
      )}
      <View>
        {list.items?.map(({ id, title, step, teamName }) => (
          <ListRow
            key={id}
            icon="zap"
            title={title}
            subtitle={`${t(`steps.${step}`)} · ${teamName}`}
            onPress={() => navigation.navigate('IdeaDetail', { id })}
          />
        ))}
      </View>
      <ShowMore list={list} />
    </Panel>
  );
}

function Ledger({ account }: Props): ReactElement {
  const { t } = useTranslation();
  const [isAdjusting, setIsAdjusting] = useState(false);
  const query = useGetPointsOfPersonInfiniteQuery(account.id);
  const list = usePagedList<PointEntry>(query);
  const balance = query.data?.pages[0]?.balance;
  return (
    <Panel
      title={t('admin.people.points')}
      action={
        account.active && (
          <Button
            variant="quiet"
            label={t('admin.adjustment.open')}
            onPress={() => setIsAdjusting(true)}
          />
        )
      }
    >
      {!list.items && !list.error && <Skeleton count={1} />}
      {balance !== undefined && (
        <FigureLine
          label={t('admin.people.balance')}
          figure={formatNumber(balance)}
        />
      )}
      {list.items?.length === 0 && (
        <Text variant="meta">{t('admin.people.noPoints')}</Text>
      )}
      <View>
        {list.items?.map((entry) => (
          <HistoryLine key={entry.id} entry={entry} />
        ))}
      </View>
      <ShowMore list={list} />
      {isAdjusting && (
        <AdjustmentSheet
          person={account}
          onClose={() => setIsAdjusting(false)}
        />
      )}
    </Panel>
  );
}

/** What a person is working on, and what they have earned. */
export function PersonRecord({ account }: Props): ReactElement {
  return (
    <>
      <OpenIdeas account={account} />
      <Ledger account={account} />
    </>
  );
}
