import {
  rosterFieldSchema,
  type Roster,
  type RosterField,
  type RosterMapping,
} from '@frontline/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../../components/Banner';
import { Button } from '../../../../components/Button';
import { ButtonRow } from '../../../../components/ButtonRow';
import { Checkbox } from '../../../../components/Checkbox';
import { ErrorNotice } from '../../../../components/ErrorNotice';
import { Screen } from '../../../../components/Screen';
import { SelectField } from '../../../../components/SelectField';
import { Text } from '../../../../components/Text';
import { useSubmit } from '../../../../hooks/useSubmit';

const CHOICES = ['ignored', ...rosterFieldSchema.options] as const;
/** Two surnames, or a team and a shift. Choosing any other field takes it from the column that had it. */
const REPEATABLE: (RosterField | null)[] = ['lastName', 'team'];

type Props = {
  roster: Roster;
  /** Reads the file again. Rejects with the server's refusal. */
  onMap: (mapping: RosterMapping) => Promise<void>;
  onBack: () => void;
  onNext: () => void;
};

export function ColumnsStep({
  roster,
  onMap,
  onBack,
  onNext,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { sheets, headingLine, firstLine, unmet } = roster;
  const [map, request] = useSubmit(onMap);
  const current = {
    sheet: roster.sheet ?? undefined,
    headingLine,
    columns: roster.columns.map(({ field }) => field),
  };

  function choose(chosen: number, field: RosterField | null) {
    const columns = current.columns.map((held, index) => {
      if (index === chosen) return field;
      return held === field && !REPEATABLE.includes(field) ? null : held;
    });
    void map({ ...current, columns });
  }

  return (
    <Screen
      footer={
        <>
          <ErrorNotice error={request.error ?? unmet[0]?.message} />
          <ButtonRow>
            <Button
              variant="secondary"
              label={t('roster.back')}
              disabled={request.isLoading}
              onPress={onBack}
            />
            <Button
              label={t('roster.next')}
              busy={request.isLoading}
              disabled={unmet.length > 0}
              onPress={onNext}
            />
          </ButtonRow>
        </>
      }
    >
      <Text variant="heading" aria-level={2}>
        {t('roster.columns.title')}
      </Text>
      {roster.notes.map(({ code, message }) => (
        <Banner key={code} tone="warning" message={message} />
      ))}
      {sheets.length > 1 && (
        <SelectField
          label={t('roster.columns.sheet')}
          options={sheets.map((name) => ({ value: name, label: name }))}
          value={roster.sheet ?? ''}
          onChange={(sheet) => void map({ sheet })}
        />
      )}
      <Checkbox
        label={t('roster.columns.hasHeadings', { line: firstLine })}
        checked={headingLine > 0}
        onChange={(has) =>
          void map({ ...current, headingLine: has ? firstLine : 0 })
        }
      />
      {roster.columns.map(({ heading, examples, field }, index) =>
        heading || examples.length > 0 ? (
          <SelectField
            key={index}
            label={
              heading || t('roster.columns.unnamed', { number: index + 1 })
            }
            hint={examples.join(' · ')}
            options={CHOICES.map((value) => ({
              value,
              label: t(`roster.fields.${value}`),
            }))}
            value={field ?? 'ignored'}
            onChange={(value) =>
              choose(index, value === 'ignored' ? null : value)
            }
          />
        ) : null,
      )}
    </Screen>
  );
}
