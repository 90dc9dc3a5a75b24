import { type Control, useController } from 'react-hook-form';
import { ActivityIndicator } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { TextField } from '@/components/ui/TextField';
import { colors } from '@/constants/theme';
import { useDestinationHolder } from '@/hooks/transfer/useDestinationHolder';
import type { TransferFormInput, TransferFormOutput } from '@/lib/transfers/form';

interface DestinationFieldProps {
  control: Control<TransferFormInput, unknown, TransferFormOutput>;
  fromAccount: string;
}

/** Leaves room for the separators of a pasted number. */
const MAX_INPUT_LENGTH = 24;

export function DestinationField({ control, fromAccount }: DestinationFieldProps) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name: 'toAccount' });
  const { holderName, errorMessage, isLoading } = useDestinationHolder(value, fromAccount);
  const error = fieldState.error?.message ?? errorMessage;

  return (
    <>
      <TextField
        ref={ref}
        label="To account number"
        icon="arrow-redo-outline"
        placeholder="10 digits"
        inputMode="numeric"
        autoComplete="off"
        maxLength={MAX_INPUT_LENGTH}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        error={error}
        trailing={
          isLoading ? (
            <ActivityIndicator aria-label="Finding the account holder" color={colors.secondary} />
          ) : null
        }
      />
      {holderName && !error ? (
        <Banner tone="success" message={`This account belongs to ${holderName}.`} emphasis={holderName} />
      ) : null}
    </>
  );
}
