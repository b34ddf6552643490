import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../../components/Button';

const AT_FIRST = 20;
const AT_A_TIME = 100;

type Props<Item> = { items: Item[]; renderItem: (item: Item) => ReactElement };

/** Draws the start of a list that is already here whole, and more on request. */
export function LongList<Item>({
  items,
  renderItem,
}: Props<Item>): ReactElement {
  const { t } = useTranslation();
  const [shown, setShown] = useState(AT_FIRST);
  return (
    <View>
      {items.slice(0, shown).map(renderItem)}
      {items.length > shown && (
        <Button
          variant="quiet"
          label={t('roster.rows.more')}
          onPress={() => setShown(shown + AT_A_TIME)}
        />
      )}
    </View>
  );
}
