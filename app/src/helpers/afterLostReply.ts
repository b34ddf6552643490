import { isTemporary, toApiError } from './apiError';

/**
 * For an action that happens once, such as archiving. If its reply is lost, or a repeat is refused
 * with the code `repeated`, `lookUp` asks the server what became of it. It resolves to the outcome
 * if the action has happened; otherwise the failure stands.
 */
export async function afterLostReply<Outcome>(
  action: Promise<Outcome>,
  lookUp: () => Promise<Outcome | undefined>,
  repeated?: string,
): Promise<Outcome> {
  try {
    return await action;
  } catch (thrown) {
    const error = toApiError(thrown);
    if (!isTemporary(error) && error.code !== repeated) throw error;
    const outcome = await lookUp().catch(() => undefined);
    if (outcome === undefined) throw error;
    return outcome;
  }
}
