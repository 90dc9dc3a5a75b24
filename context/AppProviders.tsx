import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useEffect, useMemo, useState } from 'react';

import { ActivityContext } from '@/context/ActivityContext';
import { AdaptersContext } from '@/context/AdaptersContext';
import { BrandingContext } from '@/context/BrandingContext';
import { connectQueryClient, createQueryClient } from '@/context/queryClient';
import { ServicesContext } from '@/context/ServicesContext';
import { SessionContext } from '@/context/SessionContext';
import { useStore } from '@/context/useStore';
import type { Adapters } from '@/lib/adapters';
import type { Services } from '@/lib/services';

interface AppProvidersProps {
  adapters: Adapters;
  services: Services;
  children: ReactNode;
}

export function AppProviders({ adapters, services, children }: AppProvidersProps) {
  const [queryClient] = useState(createQueryClient);
  useEffect(() => connectQueryClient(queryClient, services), [queryClient, services]);

  const session = useStore(services.session.store);
  const branding = useStore(services.branding.store);
  const { recordActivity } = services.session.inactivity;
  const isWarningVisible = useStore(services.session.inactivity.isWarningVisible);
  const activity = useMemo(() => ({ recordActivity, isWarningVisible }), [recordActivity, isWarningVisible]);

  return (
    <AdaptersContext value={adapters}>
      <ServicesContext value={services}>
        <QueryClientProvider client={queryClient}>
          <BrandingContext value={branding}>
            <SessionContext value={session}>
              <ActivityContext value={activity}>{children}</ActivityContext>
            </SessionContext>
          </BrandingContext>
        </QueryClientProvider>
      </ServicesContext>
    </AdaptersContext>
  );
}
