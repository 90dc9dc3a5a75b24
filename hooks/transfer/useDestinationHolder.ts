import { skipToken, useQuery } from '@tanstack/react-query';

import { useApi } from '@/context/ServicesContext';
import { getAccountHolder } from '@/lib/api/accounts';
import { ERROR_MESSAGES } from '@/lib/api/errorMessages';
import { hasErrorCode } from '@/lib/api/errors';
import { parseAccountNumber } from '@/lib/transfers/form';

interface DestinationHolder {
  holderName?: string;
  /** Why the account cannot receive the transfer. A failed lookup is left to the check on Continue. */
  errorMessage?: string;
  isLoading?: boolean;
}

/** Looks the holder up as soon as `text` is a complete account number. */
export function useDestinationHolder(text: string, fromAccount: string): DestinationHolder {
  const api = useApi();
  const accountNumber = parseAccountNumber(text);
  const isSameAccount = accountNumber === fromAccount;
  const { data, error, isLoading } = useQuery({
    queryKey: ['customers', 'account-holder', accountNumber],
    queryFn: accountNumber && !isSameAccount ? () => getAccountHolder(api, accountNumber) : skipToken,
  });

  if (isSameAccount) return { errorMessage: ERROR_MESSAGES.same_account };
  if (hasErrorCode(error, 'account_not_found')) return { errorMessage: ERROR_MESSAGES.account_not_found };
  if (data?.status === 'frozen') return { errorMessage: ERROR_MESSAGES.account_frozen };
  return { holderName: data?.holderName, isLoading };
}
