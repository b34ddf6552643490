import { savingsCorrectionBodySchema, type Idea } from '@frontline/core';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCorrectSavingsMutation } from '../../api/ideas';
import { latest } from '../../api/latest';
import { AmountField } from '../../components/AmountField';
import { Button } from '../../components/Button';
import { RequestSheet } from '../../components/RequestSheet';
import { amountText, formatMoney, readAmount } from '../../helpers/format';
import { showToast } from '../../helpers/toast';
import { useEdit } from '../../hooks/useEdit';
import { useMe } from '../../hooks/useMe';
import { useOfflineReason } from '../../hooks/useOfflineReason';
import { useSavedText } from '../../hooks/useSavedFields';
import { useAppDispatch } from '../../hooks/useStore';

const rules = savingsCorrectionBodySchema.shape;

type Props = { idea: Idea };

function CorrectionSheet({ idea, onClose }: Props & { onClose: () => void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { currency } = useMe().organization;
  const offlineReason = useOfflineReason();
  const [correctSavings] = useCorrectSavingsMutation();
  const [seen] = useState(idea);
  const [typed, setTyped] = useState(amountText(idea.savingsEstimate));
  const [keptReason, keepReason] = useSavedText(`savings:${idea.id}`);
  const reason = useRef('');
  const amount = readAmount(typed);
  const checked = rules.savingsEstimate.safeParse(amount.ok && amount.value);

  const { save, twoVersions } = useEdit<Pick<Idea, 'savingsEstimate'>>({
    fields: {
      savingsEstimate: {
        label: t('idea.fields.savingsEstimate'),
        describe: (value) =>
          value === null ? '' : formatMoney(value, currency),
      },
    },
    send: ({ savingsEstimate, expected }, ideaId) =>
      correctSavings({
        ideaId,
        savingsEstimate: savingsEstimate ?? 0,
        reason: reason.current,
        expected,
      }).unwrap(),
    latest: (id) => dispatch(latest.idea(id)),
  });

  async function submit(why: string) {
    const isUnchanged = [seen, idea].every(
      ({ savingsEstimate }) => savingsEstimate === checked.data,
    );
    if (!checked.success || isUnchanged)
      throw new Error(t('savings.needsFigure'));
    reason.current = why;
    const stored = await save(seen, { savingsEstimate: checked.data });
    keepReason('');
    if (stored.savingsEstimate === checked.data)
      showToast(t('savings.correctionSaved'));
  }

  return (
    <RequestSheet
      title={t('savings.correct')}
      message={t('savings.correctHint')}
      confirmLabel={t('common.save')}
      disabledReason={offlineReason}
      field={{
        label: t('savings.reason'),
        initial: keptReason,
        rule: rules.reason,
        multiline: true,
        onChangeText: keepReason,
      }}
      onSubmit={submit}
      onClose={onClose}
    >
      <AmountField
        label={t('savings.rightFigure')}
        currency={currency}
        value={typed}
        error={typed.trim() ? checked.error?.issues[0]?.message : undefined}
        onChangeText={setTyped}
      />
      {twoVersions}
    </RequestSheet>
  );
}

/** For admins, since one wrong figure spoils everyone's ROI. */
export function CorrectSavingsButton({ idea }: Props): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button
        variant="quiet"
        icon="edit-3"
        label={t('savings.correct')}
        onPress={() => setOpen(true)}
      />
      {isOpen && <CorrectionSheet idea={idea} onClose={() => setOpen(false)} />}
    </>
  );
}
