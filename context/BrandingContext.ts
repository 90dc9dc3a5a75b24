import { createContext, useContext } from 'react';

import { type Branding, DEFAULT_BRANDING } from '@/lib/branding';

export const BrandingContext = createContext<Branding>(DEFAULT_BRANDING);

export function useBranding(): Branding {
  return useContext(BrandingContext);
}
