import {
  accessRequestBodySchema,
  emailBodySchema,
  type AccessRequestBody,
} from '@frontline/core';
import { zodResolver } from '@hookform/resolvers/zod';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  useCheckDomainMutation,
  useRequestAccessMutation,
} from '../../api/auth';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ErrorNotice } from '../../components/ErrorNotice';
import { FormTextField } from '../../components/FormTextField';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import type { SignInParams } from '../../constants/routes';
import { useCreateKeptIn } from '../../hooks/useCreate';
import type { SavedFields } from '../../hooks/useSavedFields';
import { useSignedOutFields } from '../../hooks/useSignedOutFields';
import { useSubmit } from '../../hooks/useSubmit';
import { CodeSheet, type CodeRequest } from '../WelcomeScreen/CodeSheet';
import { useSendCode } from '../WelcomeScreen/useSendCode';

type Props = NativeStackScreenProps<SignInParams, 'NotSetUp'>;

type AccessRequest = Omit<AccessRequestBody, 'id'>;

function AccessForm({
  route,
  navigation,
  savedFields,
}: Props & { savedFields: SavedFields }): ReactElement {
  const { t } = useTranslation();
  const [checkDomain] = useCheckDomainMutation();
  const sendCode = useSendCode();
  const [requestAccess, { isSuccess }] = useRequestAccessMutation();
  const [signingIn, setSigningIn] = useState<CodeRequest>();
  const { create, unanswered } = useCreateKeptIn(savedFields, {
    send: (fields: AccessRequest, id) =>
      requestAccess({ ...fields, id }).unwrap(),
  });
  const { control, getValues, handleSubmit } = useForm({
    resolver: zodResolver(accessRequestBodySchema),
    defaultValues: unanswered ?? {
      email: route.params?.email ?? '',
      orgName: '',
      contact: '',
    },
  });

  /** The address in the form, if it has been corrected to one that can sign in. */
  async function knownAddress() {
    const email = emailBodySchema.safeParse(getValues()).data?.email;
    if (!email || email === route.params?.email) return undefined;
    const { organizationFound } = await checkDomain({ email }).unwrap();
    return organizationFound ? email : undefined;
  }

  const [submit, { isLoading, error }] = useSubmit(async () => {
    const email = await knownAddress();
    if (!email) return handleSubmit(create)();
    setSigningIn(await sendCode(email));
  });
  const isCorrected =
    useWatch({ control, name: 'email' }) !== (route.params?.email ?? '');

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
          <ErrorNotice error={error} onRetry={() => submit()} />
          <Button
            label={t(isCorrected ? 'notSetUp.continue' : 'notSetUp.request')}
            busy={isLoading}
            onPress={() => submit()}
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
        hint={t('notSetUp.emailHint')}
        onSubmitEditing={() => submit()}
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
      {signingIn ? (
        <CodeSheet {...signingIn} onClose={() => setSigningIn(undefined)} />
      ) : null}
    </Screen>
  );
}

export function NotSetUpScreen(props: Props): ReactElement | null {
  // By address, so that on a shared phone no one's request corrects another's.
  const savedFields = useSignedOutFields(
    `access-request:${props.route.params?.email ?? ''}`,
  );
  return savedFields ? (
    <AccessForm {...props} savedFields={savedFields} />
  ) : null;
}
