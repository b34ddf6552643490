import type { Idea, NewIdeaBody, SubmitBody } from '@frontline/core';
import type { ApiThunk } from './baseApi';
import { request } from './client';

// Only the outbox sends these, so they are plain thunks with no cache entry or hook.

/** If the server already has this id, it changes nothing and replies with the stored idea. */
export function createDraft(data: NewIdeaBody): ApiThunk<Idea> {
  return request({ method: 'POST', url: '/ideas', data });
}

export function updateDraft(
  id: string,
  data: Partial<NewIdeaBody> & { expectedUpdatedAt: string },
): ApiThunk<Idea> {
  return request({ method: 'PATCH', url: `/ideas/${id}`, data });
}

export function submitDraft(id: string, data: SubmitBody): ApiThunk<Idea> {
  return request({
    method: 'POST',
    url: `/ideas/${id}/submit`,
    data,
  });
}

export function deleteDraft(id: string): ApiThunk<unknown> {
  return request({ method: 'DELETE', url: `/ideas/${id}` });
}
