import { SubmissionStatusPill } from '@/components/submissions/StatusPill';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import type { MerchantSummary } from '@/lib/api/applications';
import { MERCHANT_CATEGORY_LABELS } from '@/lib/submissions/labels';

export function MerchantRow({ merchant, onPress }: { merchant: MerchantSummary; onPress?(): void }) {
  const { businessName, category, ownerName, branchName, status } = merchant;
  return (
    <ListRow
      title={businessName}
      subtitle={`${ownerName ?? branchName} · ${MERCHANT_CATEGORY_LABELS[category]}`}
      leading={<IconTile icon="storefront" />}
      trailing={status === 'approved' ? undefined : <SubmissionStatusPill status={status} />}
      onPress={onPress}
    />
  );
}
