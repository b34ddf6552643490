import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { DiscardSheet } from '../../components/DiscardSheet';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import type { RootNavigation } from '../../constants/routes';
import { showToast } from '../../helpers/toast';
import type { Draft } from '../../hooks/useDraft';
import { DraftNotice } from './DraftNotice';
import { DraftVersions } from './DraftVersions';

type Props = {
  draft: Draft;
  /** The form's own, which runs `onValid` only if its fields are in order. */
  handleSubmit: (onValid: () => Promise<void>) => () => unknown;
  isSubmitting: boolean;
  /** What to know before pressing Submit. */
  note?: string | false;
  children: ReactNode;
};

/** What is around the fields of any new idea: submitting, keeping and discarding its draft. */
export function DraftFrame({
  draft,
  handleSubmit,
  isSubmitting,
  note,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const { id } = draft;
  const [discarding, setDiscarding] = useState(false);
  const hasClashes = draft.clashes.length > 0;
  const [comparing, setComparing] = useState(hasClashes);
  const hasSubmit = draft.isSubmitQueued || draft.submitPause !== undefined;

  const submit = handleSubmit(async () => {
    if (hasClashes) return setComparing(true);
    const outcome = await draft.submit();
    // The person may have left this screen during the request.
    if (!navigation.isFocused()) return;
    if (outcome === 'submitted')
      navigation.replace('IdeaDetail', { id, thanks: true });
    if (outcome === 'waiting') {
      showToast(t('thanks.queued'), 'info');
      navigation.goBack();
    }
  });
  const keep = () => {
    if (hasSubmit) draft.cancelSubmit();
    showToast(t(hasSubmit ? 'newIdea.keptAsDraft' : 'newIdea.draftSaved'));
    navigation.goBack();
  };
  const discard = () => {
    draft.discard();
    navigation.goBack();
  };

  return (
    <Screen
      footer={
        <>
          {!isSubmitting && (
            <DraftNotice
              draft={draft}
              onCompare={() => setComparing(true)}
              onOpenIdea={() => navigation.replace('IdeaDetail', { id })}
            />
          )}
          {note ? (
            <Text variant="meta" centered>
              {note}
            </Text>
          ) : null}
          <ButtonRow>
            <Button
              variant="quiet"
              label={t(
                hasSubmit && !isSubmitting
                  ? 'newIdea.keepAsDraft'
                  : 'newIdea.saveDraft',
              )}
              disabled={!draft.exists || isSubmitting}
              onPress={keep}
            />
            <Button
              label={t('newIdea.submit')}
              busy={isSubmitting}
              onPress={submit}
            />
          </ButtonRow>
        </>
      }
    >
      {children}
      {!draft.isSubmitted && (
        <Text variant="meta" centered>
          {t('newIdea.savedAsYouType')}
        </Text>
      )}
      {draft.exists && (
        <Button
          variant="quiet"
          icon="trash-2"
          label={t('newIdea.discardDraft')}
          disabled={isSubmitting}
          onPress={() => setDiscarding(true)}
        />
      )}
      {comparing && hasClashes && (
        <DraftVersions draft={draft} onClose={() => setComparing(false)} />
      )}
      <DiscardSheet
        what="draft"
        visible={discarding}
        onDiscard={discard}
        onClose={() => setDiscarding(false)}
      />
    </Screen>
  );
}
