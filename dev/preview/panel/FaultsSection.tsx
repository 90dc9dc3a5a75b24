import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { getFaults, putFaults, type Faults } from '../devServerClient';
import { Choice } from './Choice';
import { Section } from './Section';

// Longer than the 3 seconds after which the app shows a provisional receipt.
const DELAY_MS = 5000;
const MODE_LABELS: Record<Faults['mode'], string> = {
  none: 'None',
  delay: `Delay by ${DELAY_MS / 1000} s`,
  refuse: 'Refuse with 503',
  drop_request: 'Drop the request',
  drop_response: 'Drop the response',
};

export function FaultsSection({ apiUrl }: { apiUrl: string }): ReactElement {
  const faults = useQuery({ queryKey: ['faults', apiUrl], queryFn: () => getFaults(apiUrl) });
  const update = useMutation({
    mutationFn: (mode: Faults['mode']) => putFaults(apiUrl, { mode, delayMs: DELAY_MS }),
    onSettled: () => faults.refetch(),
  });

  return (
    <Section title="Server">
      <Choice
        label="Fault"
        value={update.isPending ? update.variables : (faults.data?.mode ?? 'none')}
        optionLabels={MODE_LABELS}
        onChange={update.mutate}
      />
      <p className="panel-hint">A dropped response is lost after the server has saved the request.</p>
      {update.isError && <p className="panel-error">The server did not accept the change.</p>}
    </Section>
  );
}
