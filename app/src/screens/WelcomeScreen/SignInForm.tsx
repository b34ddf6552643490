import { emailBodySchema } from '@frontline/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { useCheckDomainMutation } from '../../api/auth';
import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { SignInParams } from '../../constants/routes';
import { isTemporary, toApiError, type ApiError } from '../../helpers/apiError';
import { colors, radii, spacing, typography } from '../../theme';
import { CodeSheet, type CodeRequest } from './CodeSheet';
import { useSendCode } from './useSendCode';

export function SignInForm(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<NavigationProp<SignInParams>>();
  const [checkDomain] = useCheckDomainMutation();
  const sendCode = useSendCode();
  const [failure, setFailure] = useState<ApiError>();
  const [awaited, setAwaited] = useState<CodeRequest>();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(emailBodySchema),
    defaultValues: { email: '' },
  });
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name: 'email' });

  const submit = handleSubmit(async ({ email }) => {
    setFailure(undefined);
    try {
      const { organizationFound } = await checkDomain({ email }).unwrap();
      if (!organizationFound) return navigation.navigate('NotSetUp', { email });
      setAwaited(await sendCode(email));
    } catch (error) {
      setFailure(toApiError(error));
    }
  });
  // Asks for no mail, since a new code would end the one in hand.
  const enterCode = handleSubmit(({ email }) => {
    setFailure(undefined);
    setAwaited({ email, lead: 'codeEarlier' });
  });

  return (
    <View style={styles.form}>
      <View style={styles.field}>
        <Text variant="strong" color={colors.onDark}>
          {t('welcome.email')}
        </Text>
        <TextInput
          aria-label={t('welcome.email')}
          value={value}
          onChangeText={onChange}
          onSubmitEditing={() => {
            if (!formState.isSubmitting) void submit();
          }}
          placeholder={t('welcome.emailExample')}
          placeholderTextColor={colors.onDarkMuted}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="send"
          style={styles.input}
        />
      </View>
      <ErrorNotice
        error={fieldState.error ?? failure}
        onRetry={failure && isTemporary(failure) ? submit : undefined}
      />
      <Button
        variant="signIn"
        label={t('welcome.sendCode')}
        busy={formState.isSubmitting}
        onPress={submit}
      />
      <Touchable onPress={() => enterCode()} style={styles.haveCode}>
        <Text centered color={colors.onDark} style={styles.link}>
          {t('welcome.haveCode')}
        </Text>
      </Touchable>
      {awaited && (
        <CodeSheet {...awaited} onClose={() => setAwaited(undefined)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.md },
  field: { gap: spacing.sm },
  haveCode: { justifyContent: 'center' },
  link: { textDecorationLine: 'underline' },
  input: {
    minHeight: 60,
    paddingHorizontal: spacing.lg,
    borderWidth: 1.5,
    borderColor: colors.onDarkMuted,
    borderRadius: radii.sheet,
    backgroundColor: colors.indigo,
    color: colors.onDark,
    fontSize: typography.title.fontSize,
  },
});
