import type { Reward } from '@frontline/core';
import { useTranslation } from 'react-i18next';
import {
  useChangeRewardMutation,
  useCreateRewardMutation,
} from '../../../api/admin';
import { latest } from '../../../api/latest';
import { mergeText } from '../../../helpers/mergeText';
import { useCreate, type Creation } from '../../../hooks/useCreate';
import { useEdit, type Edit } from '../../../hooks/useEdit';
import { useAppDispatch } from '../../../hooks/useStore';

export type RewardFields = Omit<Reward, 'id' | 'orgId' | 'active'>;

export function useRewardWrites(): {
  edit: Edit<RewardFields>;
  creation: Creation<RewardFields, Reward>;
} {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [createReward] = useCreateRewardMutation();
  const [changeReward] = useChangeRewardMutation();
  const edit = useEdit<RewardFields>({
    fields: {
      name: { label: t('admin.name') },
      kind: {
        label: t('admin.rewards.kind'),
        describe: (kind) => t(`score.kinds.${kind}`),
      },
      cost: {
        label: t('admin.rewards.cost'),
        describe: (count) => t('common.points', { count }),
      },
      stock: {
        label: t('admin.rewards.stock'),
        describe: (count) =>
          count === null
            ? t('admin.rewards.unlimited')
            : t('admin.rewards.left', { count }),
      },
      cashValue: { label: t('admin.rewards.cashValue') },
      description: { label: t('admin.rewards.description'), merge: mergeText },
    },
    send: (change, id) => changeReward({ id, ...change }).unwrap(),
    latest: (id) => dispatch(latest.reward(id)),
  });
  const creation = useCreate('create-reward', {
    send: (fields: RewardFields, id) =>
      createReward({ id, ...fields }).unwrap(),
    amend: edit.save,
  });
  return { edit, creation };
}
