// The process that `inWorker` starts. It does one task, and loads only that task's libraries.
import type { Drawing } from './photo/drawPhoto.ts';
import type { RemuxTask } from './video/remux.ts';

const tasks = {
  drawPhoto: async (drawing: Drawing) =>
    (await import('./photo/drawPhoto.ts')).drawPhoto(drawing),
  remux: async (task: RemuxTask) =>
    (await import('./video/remux.ts')).remux(task),
};

export type Tasks = typeof tasks;
export type Answer = { result: unknown } | { error: object };

process.once(
  'message',
  async ({ name, argument }: { name: keyof Tasks; argument: never }) => {
    const answer: Answer = await tasks[name](argument).then(
      (result) => ({ result }),
      // Sending an Error would drop its code.
      (error: Error) => ({ error: { ...error, message: error.message } }),
    );
    process.send?.(answer, () => process.exit());
  },
);
process.once('disconnect', () => process.exit());
