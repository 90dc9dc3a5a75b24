import type { IconName } from '@/components/ui/Icon';
import type { AccountSummary } from '@/lib/api/types';

export const PRODUCT_ICONS: Record<AccountSummary['product'], IconName> = {
  savings: 'wallet',
  current: 'card',
  business: 'briefcase',
};
