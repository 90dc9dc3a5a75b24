import { ScrollView, StyleSheet } from 'react-native';

import { CustomerPicker, type CustomerPickerProps } from '@/components/customers/CustomerPicker';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { spacing } from '@/constants/theme';

interface CustomerPickerSheetProps extends CustomerPickerProps {
  isVisible: boolean;
  title: string;
  onClose(): void;
}

/** Full height, so that the search field stays in position as the number of results changes. */
export function CustomerPickerSheet({ isVisible, title, onClose, ...pickerProps }: CustomerPickerSheetProps) {
  return (
    <BottomSheet isVisible={isVisible} title={title} onClose={onClose} isScrollable={false}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <CustomerPicker {...pickerProps} />
      </ScrollView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
