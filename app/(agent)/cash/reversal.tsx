import { useLocalSearchParams } from 'expo-router';

import { ReversalRequest } from '@/components/cash/ReversalRequest';

export default function ReversalScreen() {
  const { transactionId } = useLocalSearchParams<{ transactionId: string }>();
  return <ReversalRequest transactionId={transactionId} />;
}
