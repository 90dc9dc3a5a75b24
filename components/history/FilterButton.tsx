import { useState } from 'react';

import { FilterSheet } from '@/components/history/FilterSheet';
import { IconButton } from '@/components/ui/IconButton';
import type { History } from '@/hooks/history/useHistory';

export function FilterButton({ history }: { history: History }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="options-outline"
        label="Filters"
        badgeCount={history.chips.length}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen ? (
        <FilterSheet
          filters={history.filters}
          hasAgentFilter={history.scope === 'branch'}
          onClose={() => setIsSheetOpen(false)}
          onApply={(filters) => {
            setIsSheetOpen(false);
            history.changeFilters(filters);
          }}
        />
      ) : null}
    </>
  );
}
