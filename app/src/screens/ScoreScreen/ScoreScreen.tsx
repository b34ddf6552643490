import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetPointsInfiniteQuery } from '../../api/rewards';
import { Screen } from '../../components/Screen';
import { Segmented } from '../../components/Segmented';
import { useMe } from '../../hooks/useMe';
import { Balance } from './Balance';
import { Catalog } from './Catalog';
import { History } from './History';
import { Orders } from './Orders';

const SECTIONS = ['rewards', 'history', 'orders'] as const;

export function ScoreScreen(): ReactElement {
  const { t } = useTranslation();
  const me = useMe();
  const { data: points } = useGetPointsInfiniteQuery();
  const balance = points?.pages[0]?.balance ?? me.pointBalance;
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('rewards');

  const header = (
    <>
      <Balance points={balance} />
      <Segmented
        label={t('titles.Score')}
        options={SECTIONS.map((value) => ({
          value,
          label: t(`score.sections.${value}`),
        }))}
        value={section}
        onChange={setSection}
      />
    </>
  );
  return (
    <Screen scroll={false}>
      {section === 'rewards' && (
        <Catalog
          header={header}
          balance={balance}
          onOrdered={() => setSection('orders')}
        />
      )}
      {section === 'history' && <History header={header} />}
      {section === 'orders' && <Orders header={header} />}
    </Screen>
  );
}
