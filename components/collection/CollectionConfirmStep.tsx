import { ConfirmStep } from '@/components/payment/ConfirmStep';
import { Banner } from '@/components/ui/Banner';
import { DetailRow } from '@/components/ui/DetailRow';
import { ListGroup } from '@/components/ui/ListGroup';
import { type CollectionBlocker, useCollectionBlocker } from '@/hooks/collection/useCollectionBlocker';
import type { CollectionDraft, CollectionFlowState } from '@/hooks/collection/useCollectionFlow';
import type { CollectionLocation } from '@/hooks/collection/useCollectionLocation';
import { useIsOnline } from '@/hooks/useIsOnline';
import { formatAccountLabel, formatReceiptNumber, NO_BREAK_SPACE } from '@/lib/formatting';

const MISSING_LOCATION_LABELS = {
  searching: 'Searching, no need to wait',
  denied: 'No access (optional)',
  unavailable: 'Not found (optional)',
};

function describeLocation(location: CollectionLocation): string {
  if (location.status !== 'found') return MISSING_LOCATION_LABELS[location.status];
  const { accuracyMetres } = location.position;
  return accuracyMetres === null ? 'Found' : `Found, within ${Math.ceil(accuracyMetres)}${NO_BREAK_SPACE}m`;
}

function CollectionNotice({ blocker }: { blocker: CollectionBlocker | null }) {
  const isOnline = useIsOnline();
  if (blocker) return <Banner tone="danger" {...blocker} />;
  if (isOnline) return null;
  return (
    <Banner
      tone="warning"
      icon="cloud-offline-outline"
      title="You are offline."
      message="This collection will be saved on the phone and sent when you reconnect."
    />
  );
}

export function CollectionConfirmStep({
  flow,
  draft,
}: {
  flow: CollectionFlowState;
  draft: CollectionDraft;
}) {
  const { customer, account, amountMinor, reference } = draft;
  const blocker = useCollectionBlocker(flow.selection.account);

  return (
    <ConfirmStep
      payment={{ type: 'collection', toAccount: account.accountNumber, amountMinor }}
      name={customer.fullName}
      caption={`Collect from ${customer.fullName}`}
      notice={<CollectionNotice blocker={blocker} />}
      isBlocked={blocker !== null}
      onBack={flow.navigation.goBack}
      onConfirm={() => flow.confirmDraft(draft)}
    >
      <ListGroup>
        <DetailRow label="Account" value={formatAccountLabel(account)} />
        {reference ? <DetailRow label="Reference" value={reference} /> : null}
        {flow.original ? (
          <DetailRow label="Replaces receipt" value={formatReceiptNumber(flow.original.id)} />
        ) : null}
        <DetailRow label="Location" value={describeLocation(flow.location)} />
      </ListGroup>
    </ConfirmStep>
  );
}
