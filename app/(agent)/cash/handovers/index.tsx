import { HandoverRow } from '@/components/cash/HandoverRow';
import { NoHandovers } from '@/components/cash/RecentHandovers';
import { SubmissionList } from '@/components/submissions/SubmissionList';
import { Screen } from '@/components/ui/Screen';
import { useCashAgentId } from '@/hooks/cash/useCashAgentId';
import { useHandoverList } from '@/hooks/submissions/useSubmissionList';

export default function HandoversScreen() {
  const pages = useHandoverList(useCashAgentId());

  return (
    <Screen title="Handovers" subtitle={pages.data?.[0]?.agentName} isScrollable={false}>
      <SubmissionList
        pages={pages}
        emptyState={<NoHandovers />}
        renderRow={(handover, position) => <HandoverRow handover={handover} position={position} />}
      />
    </Screen>
  );
}
