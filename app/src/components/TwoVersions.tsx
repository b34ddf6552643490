import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceChips } from './ChoiceChips';
import { ConfirmSheet } from './ConfirmSheet';
import { LabelledText } from './LabelledText';
import { Panel } from './Panel';

export type Resolution = 'theirs' | 'mine' | 'both';

/** One field that two people changed, with its values as the reader should see them. */
export type Versions<Name extends string = string> = {
  name: Name;
  label: string;
  theirs: string;
  mine: string;
  /** What Keep both would store. Without it, Keep both is not offered. */
  both?: string;
};

export type Resolutions<Name extends string = string> = Partial<
  Record<Name, Resolution>
>;

type Wording = Record<
  'lead' | 'theirs' | 'mine' | 'keepTheirs' | 'keepMine',
  string
>;

type Props<Name extends string> = {
  fields: Versions<Name>[];
  /** For when the other version is not someone else's. */
  wording?: Wording;
  /** Called with a choice for every field. */
  onResolve: (choices: Resolutions<Name>) => void;
  onClose: () => void;
};

/** A choice holds only for the versions that were on show when it was made. */
const keyOf = ({ name, theirs, mine }: Versions) =>
  JSON.stringify([name, theirs, mine]);

/**
 * Lets the later writer choose. Every field is on show at once and nothing is stored before the
 * last button, so no stray tap decides anything. `useEdit` shows it for a form; render it yourself
 * only for a conflict that turns up outside one.
 */
export function TwoVersions<Name extends string>({
  fields,
  wording,
  onResolve,
  onClose,
}: Props<Name>): ReactElement {
  const { t } = useTranslation();
  const words = wording ?? t('conflict', { returnObjects: true });
  const choiceLabels = {
    theirs: words.keepTheirs,
    mine: words.keepMine,
    both: t('conflict.keepBoth'),
  };
  const [chosen, setChosen] = useState<Resolutions>({});
  const isDecided = fields.every((field) => chosen[keyOf(field)]);

  function resolve() {
    const choices: Resolutions<Name> = {};
    for (const field of fields) choices[field.name] = chosen[keyOf(field)];
    onResolve(choices);
  }

  return (
    <ConfirmSheet
      visible
      title={t('conflict.title')}
      message={words.lead}
      confirmLabel={t('conflict.apply')}
      disabledReason={
        !isDecided && t('conflict.undecided', { count: fields.length })
      }
      onConfirm={resolve}
      onClose={onClose}
    >
      {fields.map((field) => {
        const { name, label, theirs, mine, both } = field;
        const offered: Resolution[] =
          both === undefined ? ['theirs', 'mine'] : ['theirs', 'mine', 'both'];
        return (
          <Panel key={name} title={label}>
            <LabelledText
              label={words.theirs}
              text={theirs || t('conflict.empty')}
            />
            <LabelledText
              label={words.mine}
              text={mine || t('conflict.empty')}
            />
            {both !== undefined && (
              <LabelledText label={t('conflict.both')} text={both} />
            )}
            <ChoiceChips
              label={t('conflict.whatStays')}
              options={offered.map((value) => ({
                value,
                label: choiceLabels[value],
              }))}
              value={chosen[keyOf(field)]}
              onChange={(choice) =>
                setChosen((earlier) => ({ ...earlier, [keyOf(field)]: choice }))
              }
            />
          </Panel>
        );
      })}
    </ConfirmSheet>
  );
}
