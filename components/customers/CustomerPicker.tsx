import { useCallback, useState } from 'react';
import { Keyboard } from 'react-native';

import { CustomerResults } from '@/components/customers/CustomerResults';
import { IconTile } from '@/components/ui/IconTile';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SearchField } from '@/components/ui/SearchField';
import { useCustomerSearch } from '@/hooks/customers/useCustomerSearch';
import { useBrandColors } from '@/hooks/useBrandColors';
import type { CustomerSummary } from '@/lib/api/types';

/** About as many as fit above the keyboard. Rendering rows is most of the cost of a keystroke. */
const MATCH_ROW_COUNT = 6;
/** About as many as fit on the screen without the keyboard. */
const RECENT_ROW_COUNT = 10;

export interface CustomerPickerProps {
  onSelect(customer: CustomerSummary): void;
  /** Adds the "New customer" row. */
  onNewCustomer?(): void;
}

/** A search field above the recent or matching customers, for the body of a scrolling screen or sheet. */
export function CustomerPicker({ onSelect, onNewCustomer }: CustomerPickerProps) {
  const [query, setQuery] = useState('');
  const [expandedQuery, setExpandedQuery] = useState<string | null>(null);
  const search = useCustomerSearch(query);
  const brandColors = useBrandColors();
  const hasQuery = query.trim() !== '';
  const initialRowCount = hasQuery ? MATCH_ROW_COUNT : RECENT_ROW_COUNT;

  const selectCustomer = useCallback(
    (customer: CustomerSummary) => {
      Keyboard.dismiss();
      onSelect(customer);
    },
    [onSelect],
  );

  const newCustomerRow = onNewCustomer ? (
    <ListGroup>
      <ListRow
        title="New customer"
        titleColor={brandColors.color}
        leading={<IconTile icon="person-add" size={44} />}
        onPress={onNewCustomer}
      />
    </ListGroup>
  ) : null;

  return (
    <>
      <SearchField
        label="Name, phone or ID number"
        value={query}
        onChangeText={setQuery}
        isLoading={hasQuery && search.isSearching}
      />
      {hasQuery ? null : newCustomerRow}
      <CustomerResults
        search={search}
        hasQuery={hasQuery}
        maxRowCount={query === expandedQuery ? Infinity : initialRowCount}
        onSelect={selectCustomer}
        onShowAll={() => setExpandedQuery(query)}
      />
      {hasQuery ? newCustomerRow : null}
    </>
  );
}
