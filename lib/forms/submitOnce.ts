import type { ApiClient } from '@/lib/api/client';
import { hasErrorCode } from '@/lib/api/errors';
import { getSubmission } from '@/lib/api/submissions';

/** `submittedEarlier` means that the bank holds an earlier attempt, without the edits made since. */
export type SubmitOutcome = 'submitted' | 'submittedEarlier';

async function isSubmissionStored(api: ApiClient, id: string): Promise<boolean> {
  try {
    await getSubmission(api, id);
    return true;
  } catch (error) {
    if (hasErrorCode(error, 'not_found')) return false;
    throw error;
  }
}

/**
 * The server replays an identical retry. A retry that was edited after a lost response conflicts with
 * the stored record instead, which is a success too: sending it under a new id would make a second one.
 */
export async function submitOnce(
  api: ApiClient,
  id: string,
  sendSubmission: () => Promise<unknown>,
): Promise<SubmitOutcome> {
  try {
    await sendSubmission();
    return 'submitted';
  } catch (error) {
    const isConflict = hasErrorCode(error, 'id_conflict') || hasErrorCode(error, 'customer_not_correctable');
    if (isConflict && (await isSubmissionStored(api, id))) return 'submittedEarlier';
    throw error;
  }
}
