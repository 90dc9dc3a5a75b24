import { useState } from 'react';

import { BottomSheet } from '@/components/ui/BottomSheet';
import { type Option, OptionCards } from '@/components/ui/OptionCards';
import { PickerField, type PickerFieldProps } from '@/components/ui/PickerField';

interface SelectFieldProps<Value> extends Omit<PickerFieldProps, 'valueLabel' | 'onPress'> {
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange(value: Value): void;
}

export function SelectField<Value extends string | number>({
  options,
  value,
  onChange,
  ...fieldProps
}: SelectFieldProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        {...fieldProps}
        valueLabel={options.find((option) => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet isVisible={isOpen} title={fieldProps.label} onClose={() => setIsOpen(false)}>
        <OptionCards
          label={fieldProps.label}
          isLabelHidden
          options={options}
          value={value}
          onChange={(nextValue) => {
            setIsOpen(false);
            onChange(nextValue);
          }}
        />
      </BottomSheet>
    </>
  );
}
