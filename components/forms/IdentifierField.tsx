import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';
import { ActivityIndicator, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { FormTextField } from '@/components/ui/FormTextField';
import { Icon, type IconName } from '@/components/ui/Icon';
import { colors } from '@/constants/theme';
import type { DuplicateCheck } from '@/hooks/forms/useDuplicateCheck';
import { useIsOnline } from '@/hooks/useIsOnline';

interface IdentifierFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  label: string;
  icon: IconName;
  check: DuplicateCheck<unknown>;
}

function CheckIndicator({ status }: Pick<DuplicateCheck<unknown>, 'status'>) {
  if (status === 'checking') return <ActivityIndicator aria-label="Checking" color={colors.secondary} />;
  if (status === 'duplicate') return <Icon name="alert-circle" color={colors.warning} />;
  if (status !== 'unique') return null;
  return (
    <View accessible role="img" aria-label="Not registered yet">
      <Icon name="checkmark-circle" color={colors.success} />
    </View>
  );
}

/** An ID or registration number, with the state of its duplicate check. */
export function IdentifierField<Values extends FieldValues, Output>({
  check,
  ...fieldProps
}: IdentifierFieldProps<Values, Output>) {
  const isOnline = useIsOnline();
  return (
    <>
      <FormTextField
        {...fieldProps}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
        maxLength={60}
        trailing={<CheckIndicator status={check.status} />}
      />
      {check.status === 'failed' && isOnline ? (
        <Banner
          tone="warning"
          message="This number couldn’t be checked. The bank checks it again when you submit."
          action={{ label: 'Check again', onPress: check.retryCheck }}
        />
      ) : null}
    </>
  );
}
