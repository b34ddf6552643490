import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useCheckDeviceMutation } from '../../api/access';
import { Banner } from '../../components/Banner';
import { FormScroll } from '../../components/keyboard';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Text } from '../../components/Text';
import { onActivity } from '../../helpers/activity';
import { toApiError } from '../../helpers/apiError';
import { showStartingLanguage } from '../../helpers/device/languageChoice';
import { forgetLink } from '../../helpers/device/links';
import { useOnline } from '../../hooks/useOnline';
import { useSession } from '../../hooks/useSession';
import { useAppDispatch } from '../../hooks/useStore';
import { cardScanned, deviceRevoked } from '../../reducers/session.reducer';
import { colors, sizes } from '../../theme';
import { CardSignIn } from './CardSignIn';
import { PinForm } from './PinForm';
import { SignInHeading } from './SignInHeading';
import { styles } from './styles';

const ABANDONED_MS = 60_000;

/** Counts the times that someone began to sign in and walked away. */
function useAbandonments(): number {
  const dispatch = useAppDispatch();
  const [count, setCount] = useState(0);
  useEffect(() => {
    const listening = new AbortController();
    let timer: ReturnType<typeof setTimeout> | undefined;
    const wait = () => {
      clearTimeout(timer);
      timer = setTimeout(() => {
        dispatch(cardScanned(null));
        void showStartingLanguage();
        setCount((before) => before + 1);
      }, ABANDONED_MS);
    };
    wait();
    onActivity(wait, listening.signal);
    return () => {
      listening.abort();
      clearTimeout(timer);
    };
  }, [dispatch]);
  return count;
}

type Props = { deviceToken: string };

/** What a shared device shows in place of Welcome. */
export function LockScreen({ deviceToken }: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { notice } = useSession();
  const online = useOnline();
  const abandonments = useAbandonments();
  const [checkDevice, { data: device }] = useCheckDeviceMutation();

  // However the last session ended, the next person starts on the Feed.
  useEffect(() => forgetLink(), []);

  useEffect(() => {
    if (!online) return;
    void checkDevice({ deviceToken }).then(({ error }) => {
      const refusal = error && toApiError(error);
      if (refusal?.status === 401) dispatch(deviceRevoked(refusal.message));
    });
  }, [online, deviceToken, checkDevice, dispatch]);

  return (
    <SafeAreaView role="main" style={styles.page}>
      {!online && <OfflineBanner />}
      <FormScroll
        clearance={sizes.belowField}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <SignInHeading
          title={t('shared.title')}
          lead={device ? t('shared.named', device) : t('shared.unnamed')}
        />
        {notice && abandonments === 0 ? (
          <Banner tone="warning" message={notice} />
        ) : null}
        <View key={abandonments} style={styles.ways}>
          <View style={styles.card}>
            <PinForm deviceToken={deviceToken} />
          </View>
          <CardSignIn />
          <Text variant="meta" centered color={colors.onDarkMuted}>
            {t('shared.noPin')}
          </Text>
        </View>
      </FormScroll>
    </SafeAreaView>
  );
}
