import { expect } from '@playwright/test';

import { findOneTimeCode, type InboxMessage } from '@/dev/preview/devServerClient';

const POLL_INTERVAL_MS = 50;

export interface Inbox {
  /** Resolves to the messages for `recipient`, newest first. */
  listMessages(recipient: string): Promise<InboxMessage[]>;
}

/** Runs `requestCode`, and returns the one-time code that it causes to be sent to `recipient`. */
export async function receiveCode(
  inbox: Inbox,
  recipient: string,
  requestCode: () => Promise<unknown>,
): Promise<string> {
  const countMessages = async (): Promise<number> => (await inbox.listMessages(recipient)).length;
  const previousCount = await countMessages();
  await requestCode();
  await expect
    .poll(countMessages, { message: `a new message for ${recipient}`, intervals: [POLL_INTERVAL_MS] })
    .toBeGreaterThan(previousCount);
  const [message] = await inbox.listMessages(recipient);
  const code = message && findOneTimeCode(message);
  if (!code) throw new Error(`the newest message for ${recipient} has no six-digit code`);
  return code;
}
