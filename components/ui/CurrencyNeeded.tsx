import { Banner } from '@/components/ui/Banner';
import { useServices } from '@/context/ServicesContext';

/** Replaces an amount field until the bank's `minorUnits` is known: the default could misread 125 as 12,500. */
export function CurrencyNeeded() {
  const { branding } = useServices();
  return (
    <Banner
      tone="warning"
      title="Your bank’s currency hasn’t loaded."
      message="Connect, then enter the amount."
      action={{ label: 'Retry', onPress: branding.refresh }}
    />
  );
}
