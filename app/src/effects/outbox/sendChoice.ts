import { t } from 'i18next';
import { latest } from '../../api/latest';
import { choosePicture } from '../../api/readings';
import { baseApi } from '../../api/baseApi';
import { isTemporary, toApiError } from '../../helpers/apiError';
import { showToast } from '../../helpers/toast';
import { outboxActions } from '../../reducers/outbox.reducer';
import type { ChoiceItem } from '../../reducers/outbox.types';
import type { SessionContext } from '../effect';
import { uploadRecords } from '../uploads/queueUpload';
import { refusal } from './park';

async function choose({ dispatch }: SessionContext, item: ChoiceItem) {
  const idea = await dispatch(latest.idea(item.ideaId));
  const wasCancelled = !idea.media.some(({ id }) => id === item.mediaId);
  if (wasCancelled) return;
  if (!idea.readings.isFixed) await dispatch(choosePicture(item));
  // Sent now, the choice would void confirms that its maker never saw.
  else if (idea[item.side] !== item.mediaId)
    throw refusal('confirmed', t('sync.confirmedMeanwhile'));
}

/**
 * Makes a photo that has arrived the Before or the After. A refused choice is not parked: the photo
 * is on the idea, where it can be chosen again.
 */
export async function sendChoice(
  context: SessionContext,
  item: ChoiceItem,
): Promise<void> {
  const { dispatch, getState, session } = context;
  // At a start, the outbox is read before the uploads. This is tried again once the photo has gone.
  if (item.mediaId in (await uploadRecords.load(session)))
    throw { ...refusal('waiting', t('readings.waiting')), status: 0 };
  try {
    await choose(context, item);
  } catch (thrown) {
    const error = toApiError(thrown);
    if (isTemporary(error) || error.status === 401) throw error;
    const reason = error.message;
    showToast(t(`sync.pictureNotChosen.${item.side}`, { reason }), 'error');
  }
  // A later choice for the same side may have taken its place meanwhile.
  if (getState().outbox.items[item.id]?.position === item.position)
    dispatch(outboxActions.itemRemoved(item.id));
  dispatch(baseApi.util.invalidateTags([{ type: 'Idea', id: item.ideaId }]));
}
