import { MAX_PLACES } from '@frontline/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { DiscardSheet } from '../../../components/DiscardSheet';
import { IconButton } from '../../../components/IconButton';
import { SelectField } from '../../../components/SelectField';
import { TextField } from '../../../components/TextField';
import { isSameValue } from '../../../helpers/changedFields';
import { useTeamChoices } from '../../../hooks/useTeamChoices';
import { colors } from '../../../theme';
import type { TypedPlace } from '../editing/formValues';
import { styles } from '../styles';
import type { EditorProps } from './fields';

const BLANK_PLACE: TypedPlace = { name: '', teamId: '' };

export function PlacesField({ editor }: EditorProps): ReactElement {
  const { t } = useTranslation();
  const teams = useTeamChoices();
  const places =
    editor.values.places.length > 0 ? editor.values.places : [BLANK_PLACE];
  const options = [
    { value: '', label: t('spreading.noTeam') },
    ...teams.map(({ value, label }) => ({
      value,
      label: t('spreading.tell', { team: label }),
    })),
  ];
  const change = (row: number, changes: Partial<TypedPlace>) =>
    editor.set(
      'places',
      places.map((place, index) =>
        index === row ? { ...place, ...changes } : place,
      ),
    );
  // The place itself, since a colleague's save can move the rows behind the question.
  const [asked, setAsked] = useState<TypedPlace>();
  const remove = (row: number) =>
    editor.set(
      'places',
      places.filter((_, index) => index !== row),
    );

  return (
    <>
      {places.map(({ name, teamId }, row) => (
        <View key={row} style={styles.group}>
          <TextField
            label={t('spreading.place', { number: row + 1 })}
            placeholder={t('spreading.placeExample')}
            value={name}
            error={editor.errors[`places.${row}`]}
            onChangeText={(text) => change(row, { name: text })}
            trailing={
              editor.values.places.length > 0 && (
                <IconButton
                  icon="x"
                  color={colors.textMuted}
                  label={t('spreading.removePlace', { number: row + 1 })}
                  onPress={() =>
                    name.trim() ? setAsked({ name, teamId }) : remove(row)
                  }
                />
              )
            }
          />
          <SelectField
            hideLabel
            label={t('spreading.placeTeam', { number: row + 1 })}
            options={options}
            value={teamId}
            onChange={(chosen) =>
              change(row, {
                teamId: chosen,
                name:
                  name.trim() ||
                  (teams.find(({ value }) => value === chosen)?.label ?? ''),
              })
            }
          />
        </View>
      ))}
      {places.length < MAX_PLACES && (
        <Button
          variant="secondary"
          icon="plus"
          label={t('spreading.addPlace')}
          onPress={() => editor.set('places', [...places, BLANK_PLACE])}
        />
      )}
      <DiscardSheet
        what="place"
        visible={asked !== undefined}
        onDiscard={() =>
          remove(places.findIndex((place) => isSameValue(place, asked)))
        }
        onClose={() => setAsked(undefined)}
      />
    </>
  );
}
