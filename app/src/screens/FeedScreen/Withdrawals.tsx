import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import type { RootNavigation } from '../../constants/routes';
import { useOnline } from '../../hooks/useOnline';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { outboxActions } from '../../reducers/outbox.reducer';
import {
  selectWithdrawals,
  selectWithdrawingCount,
} from '../../reducers/outbox.selectors';

/** Says when something that was taken back may still be on show to colleagues. */
export function Withdrawals(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const dispatch = useAppDispatch();
  const online = useOnline();
  const count = useAppSelector(selectWithdrawingCount);
  const refused = useAppSelector((state) =>
    selectWithdrawals(state).find(({ refusal }) => refusal !== null),
  );

  if (!refused?.refusal) {
    return online || count === 0 ? null : (
      <Banner icon="clock" message={t('sync.withdrawing', { count })} />
    );
  }
  return (
    <Banner
      tone="danger"
      icon="alert-circle"
      title={t(`sync.notWithdrawn.${refused.kind}`)}
      message={refused.refusal}
    >
      <ButtonRow>
        <Button
          variant="quiet"
          label={t('sync.dismiss')}
          onPress={() => dispatch(outboxActions.itemRemoved(refused.id))}
        />
        <Button
          variant="secondary"
          label={t('sync.open')}
          onPress={() =>
            navigation.navigate('IdeaDetail', { id: refused.ideaId })
          }
        />
      </ButtonRow>
    </Banner>
  );
}
