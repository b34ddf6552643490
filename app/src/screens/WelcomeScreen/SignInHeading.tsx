import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Mark } from '../../components/Mark';
import { Text } from '../../components/Text';
import { colors } from '../../theme';
import { WelcomeLanguage } from '../language/WelcomeLanguage';
import { styles } from './styles';

type Props = { title: string; lead: string };

/** The top of Welcome and of a shared device's lock screen. */
export function SignInHeading({ title, lead }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <WelcomeLanguage />
      <View style={styles.brand}>
        <Mark size={48} />
        <Text variant="title" color={colors.onDark}>
          {t('common.appName')}
        </Text>
      </View>
      <View style={styles.pitch}>
        <Text variant="welcome">{title}</Text>
        <Text color={colors.onDarkMuted}>{lead}</Text>
      </View>
    </>
  );
}
