import { useState } from 'react';

import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { TextField, type TextFieldProps } from '@/components/ui/TextField';
import { MAX_REFERENCE_LENGTH } from '@/lib/payments/reference';

interface ReferenceInputProps {
  value: string;
  onChangeText(text: string): void;
}

export function ReferenceField(
  props: ReferenceInputProps & Pick<TextFieldProps, 'autoFocus' | 'onSubmitEditing'>,
) {
  return (
    <TextField
      isLabelHidden
      label="Reference (optional)"
      icon="create-outline"
      maxLength={MAX_REFERENCE_LENGTH}
      enterKeyHint="done"
      {...props}
    />
  );
}

/** Opens the field in a sheet, for a screen too short to hold it above the keypad. */
export function ReferenceButton(props: ReferenceInputProps) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const closeSheet = () => setIsSheetVisible(false);

  return (
    <>
      <Button label="Reference" variant="secondary" onPress={() => setIsSheetVisible(true)} />
      <BottomSheet
        isVisible={isSheetVisible}
        title="Reference"
        onClose={closeSheet}
        footer={<Button label="Save" onPress={closeSheet} />}
      >
        <ReferenceField autoFocus onSubmitEditing={closeSheet} {...props} />
      </BottomSheet>
    </>
  );
}
