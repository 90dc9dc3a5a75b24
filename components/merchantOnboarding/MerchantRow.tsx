import { SubmissionStatusPill } from '@/components/submissions/StatusPill';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import type { MerchantSummary } from '@/lib/api/applications';

export function MerchantRow({ merchant, onPress }: { merchant: MerchantSummary; onPress?(): void }) {
  const { businessName, ownerName, branchName, status } = merchant;
  return (
    <ListRow
      title={businessName}
      subtitle={ownerName ?? `${branchName} branch`}
      leading={<IconTile icon="storefront" />}
      trailing={status === 'approved' ? undefined : <SubmissionStatusPill status={status} />}
      onPress={onPress}
    />
  );
}
