import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchField } from '../../components/SearchField';
import { useDebounced } from '../../hooks/useDebounced';

type Props = {
  initial: string;
  autoFocus: boolean;
  onSettled: (words: string) => void;
};

/** Keeps the typing to itself, so that no list renders until it pauses. */
export function SearchWords({
  initial,
  autoFocus,
  onSettled,
}: Props): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useState(initial);
  const words = useDebounced(typed.trim());
  useEffect(() => onSettled(words), [onSettled, words]);
  return (
    <SearchField
      label={t('search.label')}
      value={typed}
      onChangeText={setTyped}
      autoFocus={autoFocus}
    />
  );
}
