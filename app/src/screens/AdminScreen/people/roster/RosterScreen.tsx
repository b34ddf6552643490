import type { ReactElement } from 'react';
import { Screen } from '../../../../components/Screen';

export function RosterScreen(): ReactElement {
  return <Screen>{null}</Screen>;
}
