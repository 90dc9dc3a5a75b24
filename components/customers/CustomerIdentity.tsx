import { useMutation } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { colors, spacing } from '@/constants/theme';
import { useAdapters } from '@/context/AdaptersContext';
import type { CustomerSummary } from '@/lib/api/types';
import { formatPhoneNumber, restorePlusSign } from '@/lib/formatting';

function CallButton({ phone }: { phone: string }) {
  const { linking } = useAdapters();
  const call = useMutation({ mutationFn: () => linking.callPhone(restorePlusSign(phone)) });
  return (
    <>
      <Button
        label={`Call ${formatPhoneNumber(phone)}`}
        icon="call"
        variant="secondary"
        size="small"
        onPress={() => call.mutate()}
      />
      {call.error ? <Banner tone="danger" message="This device couldn’t start the call." /> : null}
    </>
  );
}

export function CustomerIdentity({
  customer,
  branchName,
}: {
  customer: CustomerSummary;
  branchName?: string;
}) {
  return (
    <Card>
      <View style={styles.row}>
        <Avatar name={customer.fullName} size={56} />
        <View style={styles.text}>
          <Text role="heading" variant="heading">
            {customer.fullName}
          </Text>
          {branchName ? (
            <Text variant="small" color={colors.secondary}>
              {branchName} branch
            </Text>
          ) : null}
        </View>
      </View>
      {customer.phone ? <CallButton phone={customer.phone} /> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: 2 },
});
