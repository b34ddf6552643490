import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { ErrorNotice } from '../../components/ErrorNotice';
import type { Draft } from '../../hooks/useDraft';

type Props = { draft: Draft; onCompare: () => void; onOpenIdea: () => void };

/** What stands between this draft and the server, if anything does. */
export function DraftNotice({
  draft,
  onCompare,
  onOpenIdea,
}: Props): ReactElement | null {
  const { t } = useTranslation();
  if (draft.isSubmitted) {
    const action = { label: t('sync.open'), onPress: onOpenIdea };
    return (
      <Banner icon="check" message={t('newIdea.submitted')} action={action} />
    );
  }
  if (draft.refusal) return <ErrorNotice error={draft.refusal} />;
  if (draft.clashes.length > 0) {
    const action = { label: t('newIdea.compare'), onPress: onCompare };
    return (
      <Banner tone="warning" message={t('newIdea.clashing')} action={action} />
    );
  }
  if (draft.submitPause) {
    const message = t(`newIdea.submitPaused.${draft.submitPause}`);
    return <Banner tone="warning" message={message} />;
  }
  return draft.isSubmitQueued ? (
    <Banner icon="clock" message={t('newIdea.submitQueued')} />
  ) : null;
}
