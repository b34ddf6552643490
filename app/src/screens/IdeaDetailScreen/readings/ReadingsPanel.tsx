import type { Idea } from '@frontline/core';
import type { ReactElement } from 'react';

type Props = { idea: Idea };

export function ReadingsPanel(_props: Props): ReactElement | null {
  return null;
}
