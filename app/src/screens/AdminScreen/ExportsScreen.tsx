import {
  EXPORT_KINDS,
  type ExportKind,
  type ExportQuery,
} from '@frontline/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { fetchExport } from '../../api/exports';
import { ChoiceChips } from '../../components/ChoiceChips';
import { DateField } from '../../components/DateField';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { saveCsv } from '../../helpers/device/saveCsv';
import {
  decimalSeparator,
  timeZone,
  toCalendarDate,
} from '../../helpers/format';
import { useAppDispatch } from '../../hooks/useStore';
import { useSubmit } from '../../hooks/useSubmit';
import { SubmitFooter } from './SubmitFooter';

const USES = ['spreadsheet', 'program'] as const;
/** Until this day of a month, the month that is being closed is the one before. */
const LAST_CLOSING_DAY = 15;

function monthToClose(): Pick<ExportQuery, 'from' | 'to'> {
  const now = new Date();
  const month = now.getMonth() - Number(now.getDate() <= LAST_CLOSING_DAY);
  return {
    from: toCalendarDate(new Date(now.getFullYear(), month, 1, 12)),
    to: toCalendarDate(new Date(now.getFullYear(), month + 1, 0, 12)),
  };
}

export function ExportsScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [kind, setKind] = useState<ExportKind>('orders');
  const [use, setUse] = useState<ExportQuery['for']>('spreadsheet');
  const [range, setRange] = useState(monthToClose);
  const [download, request] = useSubmit(async () => {
    const decimal =
      use === 'spreadsheet' && decimalSeparator === ',' ? ',' : '.';
    const text = await dispatch(
      fetchExport(kind, { ...range, timeZone, decimal, for: use }),
    );
    const name = [kind, range.from, range.to].filter(Boolean).join('_');
    // Excel needs the byte-order mark, which decoding may have taken off.
    await saveCsv(`${name}.csv`, text.replace(/^\ufeff?/, '\ufeff'));
  });

  return (
    <Screen
      footer={
        <SubmitFooter
          label={t('admin.exports.download')}
          request={request}
          onPress={() => download()}
        />
      }
    >
      <ChoiceChips
        label={t('admin.exports.what')}
        options={EXPORT_KINDS.map((value) => ({
          value,
          label: t(`admin.exports.kinds.${value}`),
        }))}
        value={kind}
        onChange={setKind}
      />
      <Text variant="meta">{t(`admin.exports.hints.${kind}`)}</Text>
      {(['from', 'to'] as const).map((end) => (
        <DateField
          key={end}
          label={t(`admin.exports.${end}`)}
          value={range[end]}
          onChange={(day) => setRange({ ...range, [end]: day ?? undefined })}
        />
      ))}
      <ChoiceChips
        label={t('admin.exports.use')}
        options={USES.map((value) => ({
          value,
          label: t(`admin.exports.uses.${value}`),
        }))}
        value={use}
        onChange={setUse}
      />
    </Screen>
  );
}
