import { useState, type ReactElement, type ReactNode } from 'react';
import { Button } from '../../../components/Button';
import type { IconName } from '../../../components/Icon';
import { styles } from '../styles';

type Props = {
  label: string;
  icon?: IconName;
  isNeeded: boolean;
  children: ReactNode;
};

/** Fields behind a quiet button. Once shown they stay, so that emptying one does not close it under the cursor. */
export function OnRequest({
  label,
  icon = 'plus',
  isNeeded,
  children,
}: Props): ReactElement {
  const [isShown, setShown] = useState(isNeeded);
  if (isNeeded && !isShown) setShown(true);
  return isShown ? (
    <>{children}</>
  ) : (
    <Button
      variant="quiet"
      icon={icon}
      label={label}
      style={styles.inline}
      onPress={() => setShown(true)}
    />
  );
}
