import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useRemoveAvatarMutation } from '../../api/profile';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/ErrorNotice';
import { RequestSheet } from '../../components/RequestSheet';
import { Text } from '../../components/Text';
import { useMe } from '../../hooks/useMe';
import { useOfflineReason } from '../../hooks/useOfflineReason';
import { usePickAvatar } from '../../hooks/usePickAvatar';
import { styles } from './styles';

export function Identity(): ReactElement {
  const { t } = useTranslation();
  const me = useMe();
  const offlineReason = useOfflineReason();
  const { pick, isUploading, error, sheet } = usePickAvatar();
  const [removeAvatar] = useRemoveAvatarMutation();
  const [isRemoving, setRemoving] = useState(false);

  return (
    <>
      <View style={styles.identity}>
        <Avatar person={me} size={100} />
        <Text variant="page" centered style={styles.words}>
          {me.displayName}
        </Text>
        <Text centered style={styles.words}>
          {[me.employeeNumber, me.email].filter(Boolean).join(' · ')}
        </Text>
        <Text variant="meta" centered style={styles.words}>
          {t('profile.roleAt', {
            role: t(`roles.${me.role}`),
            organization: me.organization.name,
          })}
        </Text>
      </View>
      <View style={styles.photoActions}>
        <Button
          variant="quiet"
          icon="camera"
          label={t(me.avatarUrl ? 'profile.changePhoto' : 'profile.addPhoto')}
          busy={isUploading}
          disabled={Boolean(offlineReason)}
          onPress={pick}
        />
        {me.avatarUrl ? (
          <Button
            variant="quiet"
            icon="trash-2"
            label={t('profile.removePhoto')}
            disabled={Boolean(offlineReason)}
            onPress={() => setRemoving(true)}
          />
        ) : null}
      </View>
      <ErrorNotice error={error} />
      {sheet}
      {isRemoving && (
        <RequestSheet
          danger
          title={t('profile.removePhotoTitle')}
          message={t('profile.removePhotoHint')}
          confirmLabel={t('common.remove')}
          disabledReason={offlineReason}
          onSubmit={() => removeAvatar().unwrap()}
          onClose={() => setRemoving(false)}
        />
      )}
    </>
  );
}
