import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { FormScroll } from '../../components/keyboard';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { canChooseServer } from '../../helpers/device/links';
import { useOnline } from '../../hooks/useOnline';
import { useSession } from '../../hooks/useSession';
import { colors, sizes } from '../../theme';
import { CardSignIn } from './CardSignIn';
import { DemoSignIn } from './DemoSignIn';
import { PasskeySignIn } from './PasskeySignIn';
import { ServerSheet } from './ServerSheet';
import { SignInForm } from './SignInForm';
import { SignInHeading } from './SignInHeading';
import { styles } from './styles';

export function WelcomeScreen(): ReactElement {
  const { t } = useTranslation();
  const { server, notice } = useSession();
  const online = useOnline();
  const [choosingServer, setChoosingServer] = useState(false);

  return (
    <SafeAreaView role="main" style={styles.page}>
      {server && !online ? <OfflineBanner /> : null}
      <FormScroll
        clearance={sizes.belowField}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <SignInHeading title={t('welcome.title')} lead={t('welcome.lead')} />
        {notice ? <Banner tone="warning" message={notice} /> : null}
        {server ? (
          <View key={server} style={styles.ways}>
            <SignInForm />
            <PasskeySignIn />
            <CardSignIn />
            <DemoSignIn />
          </View>
        ) : (
          <Button
            variant="signIn"
            label={t('server.choose')}
            onPress={() => setChoosingServer(true)}
          />
        )}
        {server && canChooseServer ? (
          <Touchable
            onPress={() => setChoosingServer(true)}
            style={styles.server}
          >
            <Text
              variant="meta"
              centered
              color={colors.onDarkMuted}
              style={styles.link}
            >
              {t('server.current', { server })}
            </Text>
          </Touchable>
        ) : null}
      </FormScroll>
      {choosingServer && (
        <ServerSheet onClose={() => setChoosingServer(false)} />
      )}
    </SafeAreaView>
  );
}
