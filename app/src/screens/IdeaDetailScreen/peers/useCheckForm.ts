import { cleanText, type Check, type CheckOutcome } from '@frontline/core';
import { useTranslation } from 'react-i18next';
import { useCheckIdeaMutation } from '../../../api/peerReview';
import { newId } from '../../../helpers/newId';
import { showToast } from '../../../helpers/toast';
import { useHeldFiles } from '../../../hooks/useHeldFiles';
import { useOutboxComments } from '../../../hooks/useOutboxComments';
import { useSavedFields } from '../../../hooks/useSavedFields';

type CheckForm = {
  /** For `Attachments`. */
  filesForm: string;
  comment: string;
  keepComment: (comment: string) => void;
  send: (outcome: CheckOutcome) => Promise<void>;
  /** The id of a try whose reply has not come. */
  unansweredId: string | undefined;
  /** Call it when the idea shows that this try was stored. */
  finish: (stored: Check) => void;
};

/** An unsent check and its photos, kept on the device until the server is known to have it. */
export function useCheckForm(ideaId: string): CheckForm {
  const { t } = useTranslation();
  const [saved, keep] = useSavedFields(`check:${ideaId}`);
  const [checkIdea] = useCheckIdeaMutation();
  const files = useHeldFiles(ideaId, 'check');
  const comments = useOutboxComments(ideaId, undefined);
  const comment = saved?.text ?? '';

  // A check never changes, so words that were corrected after a lost reply can only be a comment.
  function finish(stored: Check, meant = saved?.outcome) {
    files.sendWith({ type: 'check', id: stored.id });
    keep(undefined);
    const text = cleanText(comment);
    const isCorrected = text !== '' && text !== stored.comment;
    if (!isCorrected && meant === stored.outcome)
      return showToast(t('hold.thanks'));
    showToast(
      t(`hold.countedEarlier.${stored.outcome}`),
      'info',
      isCorrected
        ? {
            label: t('voting.addAsComment'),
            onPress: () => comments.send(text),
          }
        : undefined,
    );
  }

  return {
    filesForm: files.form,
    comment,
    keepComment: (text) => keep({ ...saved, text }),
    async send(outcome) {
      const id = saved?.id ?? newId();
      keep({ text: comment, id, outcome });
      const stored = await checkIdea({ ideaId, id, outcome, comment }).unwrap();
      finish(stored, outcome);
    },
    unansweredId: saved?.id,
    finish,
  };
}
