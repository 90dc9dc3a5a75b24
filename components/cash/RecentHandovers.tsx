import { router } from 'expo-router';

import { HandoverRow } from '@/components/cash/HandoverRow';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListGroup } from '@/components/ui/ListGroup';
import { QueryState } from '@/components/ui/QueryState';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useHandoverList } from '@/hooks/submissions/useSubmissionList';

const RECENT_HANDOVER_COUNT = 4;

export function NoHandovers({ isCompact }: { isCompact?: boolean }) {
  return (
    <EmptyState
      icon="wallet-outline"
      title="No handovers yet"
      message="Each handover is kept here with its receipt."
      isCompact={isCompact}
    />
  );
}

export function OpenHandover({ agentId }: { agentId: string }) {
  const handover = useHandoverList(agentId).data?.find(({ status }) => status === 'submitted');
  if (!handover) return null;
  return (
    <>
      <SectionHeader title="Waiting to be counted" />
      <ListGroup>
        <HandoverRow handover={handover} />
      </ListGroup>
    </>
  );
}

export function PastHandovers({ agentId }: { agentId: string }) {
  const pages = useHandoverList(agentId);
  const decided = pages.data?.filter(({ status }) => status !== 'submitted') ?? [];
  const seeAllAction = {
    label: 'See all',
    'aria-label': 'See all handovers',
    onPress: () => router.push(`/cash/handovers?agentId=${agentId}`),
  };

  return (
    <>
      <SectionHeader
        title="Past handovers"
        action={decided.length > RECENT_HANDOVER_COUNT ? seeAllAction : undefined}
      />
      <QueryState isCompact query={pages} errorTitle="Handovers could not be loaded">
        {() =>
          decided.length === 0 ? (
            <Card>
              <NoHandovers isCompact />
            </Card>
          ) : (
            <ListGroup>
              {decided.slice(0, RECENT_HANDOVER_COUNT).map((handover) => (
                <HandoverRow key={handover.id} handover={handover} />
              ))}
            </ListGroup>
          )
        }
      </QueryState>
    </>
  );
}
