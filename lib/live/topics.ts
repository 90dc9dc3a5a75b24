/** The first elements of the query keys that the server can report as stale. */
export const TOPICS = [
  'transactions',
  'customers',
  'approvals',
  'submissions',
  'merchants',
  'cash',
  'branding',
  'profile',
] as const;

export type Topic = (typeof TOPICS)[number];

/** Returns the known topics of a server message, or null when `data` is not one. */
export function parseTopics(data: unknown): Topic[] | null {
  try {
    const { topics } = JSON.parse(String(data));
    return Array.isArray(topics) ? TOPICS.filter((topic) => topics.includes(topic)) : null;
  } catch {
    return null;
  }
}
