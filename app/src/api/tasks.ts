import type {
  DeclineTaskBody,
  TakeTaskBody,
  NewTaskBody,
  Page,
  Task,
  TaskChangeBody,
} from '@frontline/core';
import { baseApi } from './baseApi';

type Target = { id: string; ideaId: string };

const taskLists = (_reply: unknown, _error: unknown, { ideaId }: Target) => [
  { type: 'Tasks' as const, id: ideaId },
  { type: 'Idea' as const, id: ideaId },
  'YourTurn' as const,
  'Board' as const,
];

const listApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getTasks: build.query<Page<Task>, string>({
      query: (ideaId) => `/ideas/${ideaId}/tasks`,
      providesTags: (_tasks, _error, id) => [{ type: 'Tasks', id }],
      extraOptions: { keepOffline: true },
    }),
  }),
});

export const {
  useGetTasksQuery,
  useAddTaskMutation,
  useChangeTaskMutation,
  useDeleteTaskMutation,
  useTakeTaskMutation,
  useDeclineTaskMutation,
} = listApi.injectEndpoints({
  endpoints: (build) => ({
    addTask: build.mutation<Task, Target & NewTaskBody>({
      query: ({ ideaId, ...data }) => ({
        method: 'POST',
        url: `/ideas/${ideaId}/tasks`,
        data,
      }),
      invalidatesTags: taskLists,
    }),
    changeTask: build.mutation<Task, Target & { change: TaskChangeBody }>({
      query: ({ id, change }) => ({
        method: 'PATCH',
        url: `/tasks/${id}`,
        data: change,
      }),
      // A tick shows at once, and is taken back if the server refuses it.
      onQueryStarted(
        { id, ideaId, change: { done } },
        { dispatch, queryFulfilled },
      ) {
        const { undo } = dispatch(
          listApi.util.updateQueryData('getTasks', ideaId, ({ items }) => {
            const task = items.find((item) => item.id === id);
            if (task && done !== undefined) task.done = done;
          }),
        );
        queryFulfilled.catch(undo);
      },
      invalidatesTags: taskLists,
    }),
    takeTask: build.mutation<Task, Target & TakeTaskBody>({
      query: ({ id, promisedDate }) => ({
        method: 'POST',
        url: `/tasks/${id}/take`,
        data: { promisedDate },
      }),
      invalidatesTags: taskLists,
    }),
    declineTask: build.mutation<Task, Target & DeclineTaskBody>({
      query: ({ id, reason }) => ({
        method: 'POST',
        url: `/tasks/${id}/decline`,
        data: { reason },
      }),
      invalidatesTags: taskLists,
    }),
    deleteTask: build.mutation<unknown, Target>({
      query: ({ id }) => ({
        method: 'DELETE',
        url: `/tasks/${id}`,
        // A task that is gone already, as after a lost reply, is what was asked for.
        validateStatus: (status) => status === 200 || status === 404,
      }),
      invalidatesTags: taskLists,
    }),
  }),
});
