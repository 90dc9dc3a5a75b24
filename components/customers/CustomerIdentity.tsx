import { useMutation } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';

import { AuthenticatedPhoto } from '@/components/submissions/AuthenticatedPhoto';
import { Avatar } from '@/components/ui/Avatar';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { colors, radii, spacing } from '@/constants/theme';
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

interface CustomerIdentityProps {
  customer: CustomerSummary;
  branchName?: string;
  photoUrl?: string | null;
}

export function CustomerIdentity({ customer, branchName, photoUrl }: CustomerIdentityProps) {
  return (
    <Card>
      <View style={styles.row}>
        {photoUrl ? (
          <AuthenticatedPhoto url={photoUrl} label={`Photo of ${customer.fullName}`} style={styles.photo} />
        ) : (
          <Avatar name={customer.fullName} size={56} />
        )}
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
  photo: { width: 88, height: 88, borderRadius: radii.card },
  text: { flex: 1, gap: 2 },
});
