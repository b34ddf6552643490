import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useGetOwnAccessQuery } from '../../api/access';
import { Banner } from '../../components/Banner';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { useDeviceToken } from '../../hooks/useDeviceToken';
import { PasskeysSheet } from './PasskeysSheet';
import { PhoneLinkSheet } from './PhoneLinkSheet';
import { PinSheet } from './PinSheet';
import { SignOutEverywhereSheet } from './SignOutEverywhereSheet';

/** The ways in which a person signs in, and the end of them all. */
export function SignInSettings(): ReactElement {
  const { t } = useTranslation();
  const isShared = useDeviceToken() !== undefined;
  const { data: access } = useGetOwnAccessQuery();
  const [sheet, setSheet] = useState<
    'passkeys' | 'pin' | 'phone' | 'everywhere'
  >();
  const close = () => setSheet(undefined);

  return (
    <>
      <Text variant="heading">{t('profile.signingIn')}</Text>
      {access?.isLimited && <Banner message={t('profile.limited')} />}
      <View>
        {!isShared && (
          <ListRow
            icon="key"
            title={t('passkeys.title')}
            subtitle={t('passkeys.hint')}
            onPress={() => setSheet('passkeys')}
          />
        )}
        <ListRow
          icon="hash"
          title={t(access?.hasPin ? 'pin.change' : 'pin.set')}
          subtitle={t('pin.hint')}
          onPress={() => setSheet('pin')}
        />
        <ListRow
          icon="smartphone"
          title={t('phoneLink.title')}
          subtitle={t('phoneLink.hint')}
          onPress={() => setSheet('phone')}
        />
        <ListRow
          icon="shield-off"
          title={t('everywhere.title')}
          subtitle={t('everywhere.hint')}
          onPress={() => setSheet('everywhere')}
        />
      </View>
      {sheet === 'passkeys' && <PasskeysSheet onClose={close} />}
      {sheet === 'pin' && <PinSheet onClose={close} />}
      {sheet === 'phone' && <PhoneLinkSheet onClose={close} />}
      {sheet === 'everywhere' && <SignOutEverywhereSheet onClose={close} />}
    </>
  );
}
