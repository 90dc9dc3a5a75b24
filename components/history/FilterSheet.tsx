import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AgentFilterField } from '@/components/history/AgentFilterField';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { CustomerFilterField } from '@/components/history/CustomerFilterField';
import { PERIOD_CHOICES, STATUS_CHOICES, TYPE_CHOICES } from '@/components/history/filterChoices';
import { AmountField } from '@/components/ui/AmountField';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { DateField } from '@/components/ui/DateField';
import { Field } from '@/components/ui/Field';
import { Text } from '@/components/ui/Text';
import { WrapRow } from '@/components/ui/WrapRow';
import { colors, spacing } from '@/constants/theme';
import { useScreenSize } from '@/hooks/useScreenSize';
import { expandShortYears, getFilterErrors, type HistoryFilters, NO_FILTERS } from '@/lib/history/filters';

interface FilterSheetProps {
  filters: HistoryFilters;
  hasAgentFilter: boolean;
  onApply(filters: HistoryFilters): void;
  onClose(): void;
}

/** Edits a draft of `filters`, so mount it only while it is open. */
export function FilterSheet({ filters, hasAgentFilter, onApply, onClose }: FilterSheetProps) {
  const { hasLargeText } = useScreenSize();
  const [draft, setDraft] = useState(filters);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [isMinAmountValid, setIsMinAmountValid] = useState(true);
  const [isMaxAmountValid, setIsMaxAmountValid] = useState(true);
  const nextFilters = expandShortYears(draft);
  const draftErrors = getFilterErrors(nextFilters);
  const hasErrors = Object.keys(draftErrors).length > 0 || !isMinAmountValid || !isMaxAmountValid;
  const errors = isSubmitted ? draftErrors : {};
  const amountStyle = hasLargeText ? styles.stackedAmount : styles.amount;

  function changeDraft(changes: Partial<HistoryFilters>): void {
    setDraft((previous) => ({ ...previous, ...changes }));
  }

  function submitDraft(): void {
    setIsSubmitted(true);
    if (!hasErrors) onApply(nextFilters);
  }

  return (
    <BottomSheet
      isVisible
      title="Filters"
      onClose={onClose}
      footer={
        <>
          {isSubmitted && hasErrors ? (
            <Text variant="small" color={colors.danger} align="center">
              Correct the {errors.dateFrom || errors.dateTo ? 'dates' : 'amounts'} to see the results.
            </Text>
          ) : null}
          <ButtonRow weights={[1, 2]}>
            <Button variant="secondary" label="Reset" onPress={() => onApply(NO_FILTERS)} />
            <Button label="Show results" onPress={submitDraft} />
          </ButtonRow>
        </>
      }
    >
      <Field label="Type">
        <ChoiceChips
          label="Type"
          choices={TYPE_CHOICES}
          value={draft.type}
          onChange={(type) => changeDraft({ type })}
        />
      </Field>
      <Field label="Status">
        <ChoiceChips
          label="Status"
          choices={STATUS_CHOICES}
          value={draft.status}
          onChange={(status) => changeDraft({ status })}
        />
      </Field>
      <Field label="Date">
        <ChoiceChips
          label="Date"
          choices={PERIOD_CHOICES}
          value={draft.period}
          onChange={(period) => changeDraft({ period })}
        />
      </Field>
      {draft.period === 'custom' ? (
        <>
          <DateField
            label="First date"
            value={draft.dateFrom}
            onChange={(dateFrom) => changeDraft({ dateFrom })}
            error={errors.dateFrom}
          />
          <DateField
            label="Last date"
            value={draft.dateTo}
            onChange={(dateTo) => changeDraft({ dateTo })}
            error={errors.dateTo}
          />
        </>
      ) : null}
      <CustomerFilterField value={draft} onChange={changeDraft} />
      {hasAgentFilter ? (
        <AgentFilterField agentId={draft.agentId} onChange={(agentId) => changeDraft({ agentId })} />
      ) : null}
      <WrapRow style={styles.amounts}>
        <View style={amountStyle}>
          <AmountField
            label="Lowest amount"
            value={draft.minAmountMinor}
            onChange={(minAmountMinor) => changeDraft({ minAmountMinor })}
            onValidityChange={setIsMinAmountValid}
          />
        </View>
        <View style={amountStyle}>
          <AmountField
            label="Highest amount"
            value={draft.maxAmountMinor}
            onChange={(maxAmountMinor) => changeDraft({ maxAmountMinor })}
            onValidityChange={setIsMaxAmountValid}
            error={errors.maxAmountMinor}
          />
        </View>
      </WrapRow>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  amounts: { gap: spacing.md },
  amount: { flexGrow: 1, flexBasis: 160 },
  stackedAmount: { width: '100%' },
});
