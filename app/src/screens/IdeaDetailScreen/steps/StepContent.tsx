import type { CycleStep, Idea } from '@frontline/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Result, Trial } from '../../../components/Evidence';
import { LabelledText } from '../../../components/LabelledText';
import { ListRow } from '../../../components/ListRow';
import { Text } from '../../../components/Text';
import { formatNumber } from '../../../helpers/format';
import { describeRating, RATED_FIELDS } from '../../../helpers/ratings';
import { useTeamChoices } from '../../../hooks/useTeamChoices';
import { colors } from '../../../theme';
import { FIELDS_OF_STEP, type FormField } from '../editing/formValues';
import { ReadingsBehind } from '../readings/ReadingsBehind';
import { Savings } from './Savings';

type Props = { idea: Idea; step: CycleStep };

function Places({ places }: Pick<Idea, 'places'>): ReactElement[] {
  const teams = useTeamChoices();
  return places.map(({ name, teamId }, index) => (
    <ListRow
      key={index}
      icon="map-pin"
      tone="teal"
      title={name}
      subtitle={teams.find(({ value }) => value === teamId)?.label}
    />
  ));
}

/** What a step holds on the server, for reading. */
export function StepContent({ idea, step }: Props): ReactElement {
  const { t } = useTranslation();
  const { hoursInvested: hours } = idea;
  const show = (name: FormField, text: string | null) => (
    <LabelledText key={name} label={t(`idea.fields.${name}`)} text={text} />
  );
  const isEmpty = FIELDS_OF_STEP[step].every((name) =>
    name === 'places' ? idea.places.length === 0 : idea[name] === null,
  );
  // A rejected result is read with its attempt, where it says so.
  if (isEmpty || (step === 'verify' && idea.sentBack)) {
    const isAwaited = step === idea.step;
    return (
      <Text color={colors.textMuted}>
        {t(isAwaited ? `idea.guide.${step}.awaited` : 'idea.leftEmpty')}
      </Text>
    );
  }

  switch (step) {
    case 'relate':
      return (
        <>
          {show('relateText', idea.relateText)}
          {idea.proposal !== idea.experimentText &&
            show('proposal', idea.proposal)}
        </>
      );
    case 'experiment':
      return <Trial of={idea} />;
    case 'verify':
      return (
        <>
          <Result of={idea} />
          <ReadingsBehind idea={idea} />
        </>
      );
    case 'expand':
      return (
        <>
          {idea.places.length > 0 && <Places places={idea.places} />}
          {show('expandText', idea.expandText)}
        </>
      );
    case 'review':
      return (
        <>
          {show('reviewText', idea.reviewText)}
          {RATED_FIELDS.map((name) =>
            show(
              name,
              idea[name] === null ? null : describeRating(name, idea[name]),
            ),
          )}
          <Savings idea={idea} />
          {show('hoursInvested', hours === null ? null : formatNumber(hours))}
        </>
      );
  }
}
