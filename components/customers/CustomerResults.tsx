import { memo } from 'react';

import { Avatar } from '@/components/ui/Avatar';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SkeletonList } from '@/components/ui/SkeletonList';
import type { useCustomerSearch } from '@/hooks/customers/useCustomerSearch';
import { useScreenSize } from '@/hooks/useScreenSize';
import type { CustomerSummary } from '@/lib/api/types';
import { describeCustomer } from '@/lib/customers/accounts';
import { formatCount } from '@/lib/formatting';

interface SearchProps {
  search: ReturnType<typeof useCustomerSearch>;
  hasQuery: boolean;
}

function NoResults({ search, hasQuery }: SearchProps) {
  if (search.isSearching) return <SkeletonList rowCount={hasQuery ? 2 : 5} />;
  if (hasQuery && search.isOffline) {
    return (
      <EmptyState
        isCompact
        icon="cloud-offline-outline"
        tone="warning"
        title="No match on this phone"
        message="You are offline, so only saved customers were searched. Reconnect to search the whole bank."
        action={search.error ? { label: 'Retry', onPress: search.refetch } : undefined}
      />
    );
  }
  if (search.error) {
    return (
      <ErrorState
        isCompact
        error={search.error}
        title="Customers could not be loaded"
        onRetry={search.refetch}
      />
    );
  }
  return hasQuery ? (
    <EmptyState
      isCompact
      icon="search"
      title="No customer found"
      message="Check the spelling. For another branch’s customer, type their full phone, ID or account number."
    />
  ) : (
    <EmptyState
      isCompact
      icon="people-outline"
      title="No recent customers"
      message="Search above. The customers you serve will appear here."
    />
  );
}

function SavedMatchesNotice({ search }: Pick<SearchProps, 'search'>) {
  if (search.isOffline) {
    return (
      <Banner
        tone="neutral"
        icon="cloud-offline-outline"
        title="You are offline."
        message="These customers are saved on this phone."
      />
    );
  }
  if (!search.error) return null;
  return (
    <Banner
      tone="warning"
      title="The bank’s search failed."
      message="These customers are saved on this phone."
      action={{ label: 'Retry', onPress: search.refetch }}
    />
  );
}

interface CustomerRowProps {
  customer: CustomerSummary;
  onSelect(customer: CustomerSummary): void;
}

/** Memoised, because most rows stay the same from one keystroke to the next. */
const CustomerRow = memo(function CustomerRow({ customer, onSelect }: CustomerRowProps) {
  const { isNarrow } = useScreenSize();
  return (
    <ListRow
      title={customer.fullName}
      subtitle={describeCustomer(customer)}
      leading={<Avatar name={customer.fullName} />}
      hasChevron={!isNarrow}
      onPress={() => onSelect(customer)}
    />
  );
});

interface CustomerResultsProps extends SearchProps, Pick<CustomerRowProps, 'onSelect'> {
  /** The other customers are behind a button that calls `onShowAll`. */
  maxRowCount: number;
  onShowAll(): void;
}

export function CustomerResults({
  search,
  hasQuery,
  maxRowCount,
  onSelect,
  onShowAll,
}: CustomerResultsProps) {
  const { customers } = search;
  if (customers.length === 0) return <NoResults search={search} hasQuery={hasQuery} />;

  return (
    <>
      <SectionHeader title={hasQuery ? formatCount(customers.length, 'match', 'matches') : 'Recent'} />
      <ListGroup>
        {customers.slice(0, maxRowCount).map((customer) => (
          <CustomerRow key={customer.id} customer={customer} onSelect={onSelect} />
        ))}
      </ListGroup>
      {customers.length > maxRowCount ? (
        <Button variant="link" label={`Show ${customers.length - maxRowCount} more`} onPress={onShowAll} />
      ) : null}
      {hasQuery ? <SavedMatchesNotice search={search} /> : null}
    </>
  );
}
