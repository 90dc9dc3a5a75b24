import type { Href } from 'expo-router';

/** An agent reads their own request in My submissions, and a supervisor another agent's in Approvals. */
export function getRequestHref(id: string, isOwn: boolean): Href {
  return isOwn ? `/submissions/${id}` : `/approvals/${id}`;
}

export function getHandoverHref({ id, agentId }: { id: string; agentId: string }): Href {
  return `/cash/handovers/${id}?agentId=${agentId}`;
}
