import type { Person } from '@frontline/core';
import type { ReactElement } from 'react';
import { Text } from '../../../components/Text';
import { colors } from '../../../theme';
import { keepDirections, splitAtMentions } from './mentions';

type Props = { text: string; mentions: Person[] };

export function CommentText({ text, mentions }: Props): ReactElement {
  const names = mentions.map(({ displayName }) => displayName);
  return (
    <Text selectable>
      {keepDirections(splitAtMentions(text, names)).map((part, place) =>
        place % 2 === 0 ? (
          part
        ) : (
          <Text key={place} variant="strong" color={colors.action}>
            {part}
          </Text>
        ),
      )}
    </Text>
  );
}
