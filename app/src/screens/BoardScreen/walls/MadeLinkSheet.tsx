import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { Panel } from '../../../components/Panel';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { passOn, passOnBy } from '../../../helpers/device/passOn';
import { showToast } from '../../../helpers/toast';

type Props = { url: string; onClose: () => void };

/** Shows a new link, this once. */
export function MadeLinkSheet({ url, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const handOver = () =>
    passOn(url).then(
      () => passOnBy === 'copy' && showToast(t('wallLinks.copied')),
      () => showToast(t('wallLinks.copyFailed'), 'info'),
    );
  return (
    <Sheet
      visible
      title={t('wallLinks.made')}
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            label={t('wallLinks.open')}
            onPress={() => void Linking.openURL(url).catch(() => undefined)}
          />
          <Button label={t(`wallLinks.${passOnBy}`)} onPress={handOver} />
        </ButtonRow>
      }
    >
      <Panel>
        <Text selectable testID="wall-link">
          {url}
        </Text>
      </Panel>
      <Text variant="meta">{t('wallLinks.shownOnce')}</Text>
    </Sheet>
  );
}
