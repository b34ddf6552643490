import { useSendCodeMutation } from '../../api/auth';
import { toApiError } from '../../helpers/apiError';
import type { CodeRequest } from './CodeSheet';

/** Asks for a sign-in code, and gives what the code sheet then needs. Rejects with the server's refusal. */
export function useSendCode(): (email: string) => Promise<CodeRequest> {
  const [sendCode] = useSendCodeMutation();
  return async (email) => {
    const { error } = await sendCode({ email });
    if (!error) return { email };
    // The server goes on waiting for a slow mail server after this phone has given up.
    if (toApiError(error).code !== 'timeout') throw error;
    return { email, lead: 'codeSlow' };
  };
}
