import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useGetSetupQuery } from '../../api/admin';
import { ListRow } from '../../components/ListRow';
import { Panel } from '../../components/Panel';

const SCREENS = {
  teams: 'AdminTeams',
  people: 'AdminPeople',
  rewards: 'AdminRewards',
} as const;

type Props = {
  onOpen: (screen: (typeof SCREENS)[keyof typeof SCREENS]) => void;
};

export function SetupSteps({ onOpen }: Props): ReactElement | null {
  const { t } = useTranslation();
  const stepsLeft = useGetSetupQuery().data?.stepsLeft;
  if (!stepsLeft?.length) return null;
  return (
    <Panel title={t('admin.setup.title')}>
      <View>
        {stepsLeft.map((step) => (
          <ListRow
            key={step}
            icon="circle"
            tone="accent"
            title={t(`admin.setup.steps.${step}`)}
            subtitle={t(`admin.setup.hints.${step}`)}
            onPress={() => onOpen(SCREENS[step])}
          />
        ))}
      </View>
    </Panel>
  );
}
