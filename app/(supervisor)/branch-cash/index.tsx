import { BranchCash } from '@/components/cash/BranchCash';
import { CashScreen } from '@/components/cash/CashScreen';
import { useBranchCash } from '@/hooks/cash/useBranchCash';

export default function BranchCashScreen() {
  return (
    <CashScreen title="Branch cash" query={useBranchCash()}>
      {(agents) => <BranchCash agents={agents} />}
    </CashScreen>
  );
}
