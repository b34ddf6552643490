import { feedApi } from '../../api/feed';
import { fieldsOf } from '../../reducers/draftRules';
import { outboxActions } from '../../reducers/outbox.reducer';
import { selectHasUnsentWork } from '../../reducers/outbox.selectors';
import type { SessionContext } from '../effect';

const { draftReplacedFromServer, draftClosed } = outboxActions;

/** Applies a draft's changes from another device, unless this device has unsent changes to it. */
export function followServerDrafts({
  dispatch,
  getState,
  onAction,
}: SessionContext): void {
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
      dispatch(draftClosed({ id, how: 'discarded' }));
    }
  });
}
