import type { Reward } from '@frontline/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useChangeRewardMutation } from '../../../api/admin';
import { latest } from '../../../api/latest';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { Card } from '../../../components/Card';
import { CardHeading } from '../../../components/CardHeading';
import { Pill } from '../../../components/Pill';
import { Text } from '../../../components/Text';
import { afterLostReply } from '../../../helpers/afterLostReply';
import { errorMessage } from '../../../helpers/errorMessage';
import { showToast } from '../../../helpers/toast';
import { useOnline } from '../../../hooks/useOnline';
import { useAppDispatch } from '../../../hooks/useStore';
import { useSubmit } from '../../../hooks/useSubmit';

type Props = { reward: Reward; onEdit: () => void };

export function CatalogCard({ reward, onEdit }: Props): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const dispatch = useAppDispatch();
  const [changeReward] = useChangeRewardMutation();
  const { id, name, description, cost, kind, stock, active } = reward;
  const action = active ? 'retire' : 'restore';
  const facts = [
    t('common.points', { count: cost }),
    t(`score.kinds.${kind}`),
    stock === null
      ? t('admin.rewards.unlimited')
      : t('admin.rewards.left', { count: stock }),
  ];
  const [toggle, { isLoading }] = useSubmit(() =>
    afterLostReply(changeReward({ id, active: !active }).unwrap(), async () => {
      const stored = await dispatch(latest.reward(id));
      return stored.active === active ? undefined : stored;
    }).catch((error: unknown) => showToast(errorMessage(error), 'error')),
  );

  return (
    <Card>
      <CardHeading title={name} facts={facts}>
        {!active && <Pill label={t('admin.rewards.retired')} />}
      </CardHeading>
      {description ? <Text>{description}</Text> : null}
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('common.edit')}
          accessibilityLabel={t('admin.rewards.editNamed', { name })}
          onPress={onEdit}
        />
        <Button
          variant="secondary"
          label={t(`admin.rewards.${action}`)}
          accessibilityLabel={t(`admin.rewards.${action}Named`, { name })}
          busy={isLoading}
          disabled={!online}
          onPress={() => toggle()}
        />
      </ButtonRow>
    </Card>
  );
}
