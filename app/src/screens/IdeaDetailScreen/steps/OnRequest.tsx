import { useState, type ReactElement, type ReactNode } from 'react';
import { Button } from '../../../components/Button';
import { styles } from '../styles';

type Props = { label: string; isNeeded: boolean; children: ReactNode };

/** Fields behind a quiet button. Once shown they stay, so that emptying one does not close it under the cursor. */
export function OnRequest({ label, isNeeded, children }: Props): ReactElement {
  const [isShown, setShown] = useState(isNeeded);
  if (isNeeded && !isShown) setShown(true);
  return isShown ? (
    <>{children}</>
  ) : (
    <Button
      variant="quiet"
      icon="plus"
      label={label}
      style={styles.inline}
      onPress={() => setShown(true)}
    />
  );
}
