import { useInfiniteQuery } from '@tanstack/react-query';

import { useApi } from '@/context/ServicesContext';
import { type ApprovalListQuery, listApprovals } from '@/lib/api/approvals';
import { listHandovers } from '@/lib/api/cash';
import { listSubmissions, type SubmissionListQuery, type SubmissionSummary } from '@/lib/api/submissions';

interface SummaryPage {
  items: SubmissionSummary[];
  nextCursor: string | null;
}

function useSummaryPages(queryKey: unknown[], fetchPage: (cursor: string | null) => Promise<SummaryPage>) {
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
  });
}

export type SubmissionPages = ReturnType<typeof useSummaryPages>;

/** The signed-in agent's own submissions, newest first. */
export function useSubmissionList(query: SubmissionListQuery): SubmissionPages {
  const api = useApi();
  return useSummaryPages(['submissions', 'list', query], (cursor) =>
    listSubmissions(api, { ...query, cursor }),
  );
}

/** The submissions of the supervisor's branches. */
export function useApprovalList(query: ApprovalListQuery): SubmissionPages {
  const api = useApi();
  return useSummaryPages(['approvals', 'list', query], (cursor) => listApprovals(api, { ...query, cursor }));
}

/** One agent's handovers, newest first. */
export function useHandoverList(agentId: string): SubmissionPages {
  const api = useApi();
  return useSummaryPages(['cash', 'handovers', agentId], (cursor) => listHandovers(api, { agentId, cursor }));
}
