import { t } from 'i18next';
import { feedApi } from '../../api/feed';
import { showToast } from '../../helpers/toast';
import { fieldsOf, hasUnsentChanges } from '../../reducers/draftRules';
import { outboxActions } from '../../reducers/outbox.reducer';
import { selectHasUnsentWork } from '../../reducers/outbox.selectors';
import { selectUploads } from '../../reducers/uploads.selectors';
import type { SessionContext } from '../effect';

const { draftReplacedFromServer, draftClosed, draftMoved } = outboxActions;

/** Another device has discarded this draft. Text and files that it never saw are kept, as a new draft. */
export function followDiscard(
  { dispatch, getState }: SessionContext,
  id: string,
): void {
  const draft = getState().outbox.drafts[id];
  if (!draft) return;
  const isKept =
    hasUnsentChanges(draft) ||
    selectUploads(getState()).some(({ ideaId }) => ideaId === id);
  dispatch(isKept ? draftMoved(id) : draftClosed({ id, how: 'discarded' }));
  showToast(t(isKept ? 'sync.draftMoved' : 'sync.draftGone'), 'info');
}

/** Applies a draft's changes from another device, unless this device has unsent changes to it. */
export function followServerDrafts(context: SessionContext): void {
  const { dispatch, getState, onAction } = context;
  const { getIdea } = feedApi.endpoints;

  onAction(getIdea.matchFulfilled, ({ payload: idea }) => {
    const { id, step, createdAt, updatedAt } = idea;
    const draft = getState().outbox.drafts[id];
    if (selectHasUnsentWork(getState(), id)) return;
    if (step !== 'draft') {
      if (draft) dispatch(draftClosed({ id, how: 'submitted' }));
    } else if (updatedAt > (draft?.sent?.updatedAt ?? '')) {
      dispatch(
        draftReplacedFromServer({
          id,
          createdAt,
          updatedAt,
          fields: fieldsOf(idea),
        }),
      );
    }
  });

  onAction(getIdea.matchRejected, ({ payload: error, meta }) => {
    const id = meta.arg.originalArgs;
    const sent = getState().outbox.drafts[id]?.sent;
    if (error?.status === 404 && sent && !selectHasUnsentWork(getState(), id)) {
      followDiscard(context, id);
    }
  });
}
