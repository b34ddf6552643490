import { useRef, useState } from 'react';

export type Submission = { isLoading: boolean; error?: unknown };

/** Runs a form's action, one at a time, and holds its failure for the form to show. */
export function useSubmit<Input = void>(
  action: (input: Input) => Promise<unknown>,
): [
  submit: (input: Input) => Promise<void>,
  submission: Submission,
  clearError: () => void,
] {
  const [submission, setSubmission] = useState<Submission>({
    isLoading: false,
  });
  const isRunning = useRef(false);

  async function submit(input: Input) {
    if (isRunning.current) return;
    isRunning.current = true;
    setSubmission({ isLoading: true });
    const error = await action(input).then(
      () => undefined,
      (thrown: unknown) => thrown,
    );
    isRunning.current = false;
    setSubmission({ isLoading: false, error });
  }
  const clearError = () => setSubmission({ isLoading: isRunning.current });
  return [submit, submission, clearError];
}
