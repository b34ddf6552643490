import { queryTrialDate } from '@frontline/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '../../../components/Banner';
import { Chip } from '../../../components/Chip';
import { DateField } from '../../../components/DateField';
import { SelectField } from '../../../components/SelectField';
import { TextField, type TextFieldProps } from '../../../components/TextField';
import { toCalendarDate } from '../../../helpers/format';
import { useTeamChoices } from '../../../hooks/useTeamChoices';
import type { TextualField } from '../editing/formValues';
import type { IdeaEditor } from '../editing/useIdeaEditor';
import { styles } from '../styles';

export type EditorProps = { editor: IdeaEditor };

export function IdeaTextField({
  editor,
  name,
  ...field
}: EditorProps &
  Partial<TextFieldProps> & { name: TextualField }): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      multiline
      label={t(`idea.fields.${name}`)}
      value={editor.values[name]}
      error={editor.errors[name]}
      onChangeText={(text) => editor.set(name, text)}
      {...field}
    />
  );
}

function daysAgo(days: number): string {
  const day = new Date();
  day.setDate(day.getDate() - days);
  return toCalendarDate(day);
}

export function TrialFields({
  editor,
  optional,
}: EditorProps & { optional?: boolean }): ReactElement {
  const { t } = useTranslation();
  const { experimentDate } = editor.values;
  const query = queryTrialDate(experimentDate, daysAgo(0));
  return (
    <>
      <IdeaTextField
        editor={editor}
        name="experimentText"
        optional={optional}
        minLines={optional ? 2 : 3}
        placeholder={t('idea.example', {
          example: t('idea.guide.experiment.example'),
        })}
      />
      <DateField
        label={t('idea.fields.experimentDate')}
        optional={optional}
        value={experimentDate || null}
        error={editor.errors.experimentDate}
        onChange={(date) => editor.set('experimentDate', date ?? '')}
      />
      {query && <Banner tone="warning" icon="help-circle" message={query} />}
      {(experimentDate === '' || query) && (
        <View style={styles.wrap}>
          {(['today', 'yesterday'] as const).map((day, days) => (
            <Chip
              key={day}
              role="button"
              label={t(`idea.${day}`)}
              onPress={() => editor.set('experimentDate', daysAgo(days))}
            />
          ))}
        </View>
      )}
    </>
  );
}

export function TeamField({ editor }: EditorProps): ReactElement {
  const { t } = useTranslation();
  return (
    <SelectField
      label={t('idea.fields.teamId')}
      options={useTeamChoices()}
      value={editor.values.teamId}
      onChange={(teamId) => editor.set('teamId', teamId)}
    />
  );
}
