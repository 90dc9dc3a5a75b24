import { useState } from 'react';

import { useFormatters } from '@/hooks/useFormatters';
import { formatAmountInput, getAmountFailureMessage, parseAmount } from '@/lib/amounts';

export interface AmountInput {
  text: string;
  /** Why the typed text is not an amount; undefined while it is valid or empty. */
  parseError: string | undefined;
  changeText(text: string): void;
}

/** Holds the typed text behind `amountMinor`, and replaces it when the parent sets another amount. */
export function useAmountInput(
  amountMinor: number | null,
  onChange: (amountMinor: number | null) => void,
  onValidityChange?: (isValid: boolean) => void,
): AmountInput {
  const { amountFormat } = useFormatters();
  const [draft, setDraft] = useState<{ text: string; amountMinor: number | null }>({
    text: '',
    amountMinor: null,
  });

  const parentText = amountMinor === null ? '' : formatAmountInput(amountMinor, amountFormat);
  const text = draft.amountMinor === amountMinor ? draft.text : parentText;
  const result = parseAmount(text, amountFormat);

  function changeText(nextText: string): void {
    const nextResult = parseAmount(nextText, amountFormat);
    const nextAmountMinor = nextResult.isValid ? nextResult.amountMinor : null;
    setDraft({ text: nextText, amountMinor: nextAmountMinor });
    onChange(nextAmountMinor);
    onValidityChange?.(nextResult.isValid || nextResult.cause === 'empty');
  }

  return {
    text,
    parseError:
      result.isValid || result.cause === 'empty'
        ? undefined
        : getAmountFailureMessage(result.cause, amountFormat),
    changeText,
  };
}
