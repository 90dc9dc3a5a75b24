import { router } from 'expo-router';

import { getKindView } from '@/components/submissions/kinds';
import { Banner } from '@/components/ui/Banner';
import { useFormatters } from '@/hooks/useFormatters';
import type { Approval, Blocker } from '@/lib/api/approvals';
import { ERROR_MESSAGES } from '@/lib/api/errorMessages';
import type { SubmissionDetail } from '@/lib/api/submissions';

function BlockerBanner({ blocker, submission }: { blocker: Blocker; submission: SubmissionDetail }) {
  const { formatMoney } = useFormatters();
  const appearance = { tone: 'warning', icon: 'lock-closed-outline' } as const;

  if (blocker.errorCode === 'approval_limit_exceeded') {
    const limit = formatMoney(blocker.limitMinor ?? 0);
    const message = `This ${getKindView(submission.kind).noun} is above your approval limit of ${limit}.`;
    return <Banner {...appearance} message={message} emphasis={limit} />;
  }
  if (blocker.errorCode === 'exceeds_cash_on_hand') {
    const limit = formatMoney(blocker.limitMinor ?? 0);
    const message = `A reversal has lowered the cash on hand to ${limit}. Reject this, so that it can be declared again.`;
    return <Banner {...appearance} message={message} emphasis={limit} />;
  }
  if (blocker.errorCode === 'merchant_not_approved' && submission.kind === 'loan') {
    const { id, status } = submission.merchant;
    return (
      <Banner
        {...appearance}
        message={
          status === 'rejected'
            ? 'The merchant was rejected, so its loan can’t be approved.'
            : 'The merchant isn’t approved yet.'
        }
        onPress={() => router.push(`/approvals/${id}`)}
      />
    );
  }
  return <Banner {...appearance} message={ERROR_MESSAGES[blocker.errorCode]} />;
}

/** One banner for each reason why this supervisor cannot approve. */
export function BlockerBanners({ approval: { submission, blockers } }: { approval: Approval }) {
  return blockers.map((blocker) => (
    <BlockerBanner key={blocker.errorCode} blocker={blocker} submission={submission} />
  ));
}
