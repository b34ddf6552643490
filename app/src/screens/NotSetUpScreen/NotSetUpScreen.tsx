import { accessRequestBodySchema } from '@frontline/core';
import { zodResolver } from '@hookform/resolvers/zod';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useRequestAccessMutation } from '../../api/auth';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ErrorNotice } from '../../components/ErrorNotice';
import { FormTextField } from '../../components/FormTextField';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import type { SignInParams } from '../../constants/routes';
import { newId } from '../../helpers/newId';

type Props = NativeStackScreenProps<SignInParams, 'NotSetUp'>;

export function NotSetUpScreen({ route, navigation }: Props): ReactElement {
  const { t } = useTranslation();
  const [id] = useState(newId);
  const [requestAccess, { isLoading, isSuccess, error }] =
    useRequestAccessMutation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(accessRequestBodySchema),
    defaultValues: {
      email: route.params?.email ?? '',
      orgName: '',
      contact: '',
    },
  });
  const submit = handleSubmit((request) => requestAccess({ ...request, id }));

  if (isSuccess) {
    return (
      <Screen>
        <EmptyState
          icon="check"
          title={t('notSetUp.sent')}
          hint={t('notSetUp.sentHint')}
          action={{
            label: t('notSetUp.backToSignIn'),
            onPress: navigation.goBack,
          }}
        />
      </Screen>
    );
  }
  return (
    <Screen
      footer={
        <>
          <ErrorNotice error={error} onRetry={submit} />
          <Button
            label={t('notSetUp.request')}
            busy={isLoading}
            onPress={submit}
          />
        </>
      }
    >
      <Text variant="page">{t('notSetUp.title')}</Text>
      <Text>{t('notSetUp.lead')}</Text>
      <FormTextField
        control={control}
        name="email"
        label={t('welcome.email')}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="orgName"
        label={t('notSetUp.orgName')}
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="contact"
        label={t('notSetUp.contact')}
        hint={t('notSetUp.contactHint')}
        onSubmitEditing={() => submit()}
      />
    </Screen>
  );
}
