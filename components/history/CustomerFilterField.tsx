import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { CustomerPickerSheet } from '@/components/customers/CustomerPickerSheet';
import { IconButton } from '@/components/ui/IconButton';
import { PickerField } from '@/components/ui/PickerField';
import { spacing } from '@/constants/theme';
import type { HistoryFilters } from '@/lib/history/filters';

type CustomerFilter = Pick<HistoryFilters, 'customerId' | 'customerName'>;

interface CustomerFilterFieldProps {
  value: CustomerFilter;
  onChange(value: CustomerFilter): void;
}

export function CustomerFilterField({ value, onChange }: CustomerFilterFieldProps) {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <View style={styles.row}>
      <View style={styles.field}>
        <PickerField
          label="Customer"
          icon="person-outline"
          valueLabel={value.customerId ? (value.customerName ?? 'One customer') : 'Any customer'}
          onPress={() => setIsPickerOpen(true)}
        />
      </View>
      {value.customerId ? (
        <View style={styles.clear}>
          <IconButton
            icon="close"
            label="Clear customer"
            onPress={() => onChange({ customerId: null, customerName: null })}
          />
        </View>
      ) : null}
      <CustomerPickerSheet
        isVisible={isPickerOpen}
        title="Choose a customer"
        onClose={() => setIsPickerOpen(false)}
        onSelect={({ id, fullName }) => {
          setIsPickerOpen(false);
          onChange({ customerId: id, customerName: fullName });
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end' },
  field: { flex: 1 },
  clear: { marginLeft: spacing.sm, marginBottom: 3 },
});
