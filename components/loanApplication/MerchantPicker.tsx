import { useRouter } from 'expo-router';
import { useState } from 'react';

import { MerchantRow } from '@/components/merchantOnboarding/MerchantRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListGroup } from '@/components/ui/ListGroup';
import { QueryState } from '@/components/ui/QueryState';
import { SearchField } from '@/components/ui/SearchField';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { Text } from '@/components/ui/Text';
import { colors } from '@/constants/theme';
import { useMerchantSearch } from '@/hooks/forms/useMerchantSearch';
import type { MerchantSummary } from '@/lib/api/applications';

function NoMerchants({ isSearch }: { isSearch: boolean }) {
  const router = useRouter();
  return (
    <EmptyState
      icon="storefront-outline"
      title={isSearch ? 'No merchant found' : 'No merchants yet'}
      message={
        isSearch
          ? 'Check the spelling, or onboard the business first.'
          : 'A loan is for a merchant of your branch. Onboard the business first.'
      }
      action={{ label: 'Onboard merchant', onPress: () => router.push('/onboard-merchant') }}
    />
  );
}

export function MerchantPicker({ onSelect }: { onSelect(merchant: MerchantSummary): void }) {
  const [searchText, setSearchText] = useState('');
  const { query, isSearching } = useMerchantSearch(searchText);

  return (
    <>
      <SearchField
        label="Search merchants"
        value={searchText}
        onChangeText={setSearchText}
        isLoading={isSearching}
      />
      <QueryState query={query} errorTitle="The merchants could not be loaded">
        {({ items }) => {
          if (items.length === 0) {
            return isSearching ? (
              <SkeletonList rowCount={3} />
            ) : (
              <NoMerchants isSearch={searchText.trim() !== ''} />
            );
          }
          return (
            <ListGroup>
              {items.map((merchant) => (
                <MerchantRow key={merchant.id} merchant={merchant} onPress={() => onSelect(merchant)} />
              ))}
            </ListGroup>
          );
        }}
      </QueryState>
      {query.data?.nextCursor ? (
        <Text variant="small" color={colors.secondary} align="center">
          There are more. Search by name to find them.
        </Text>
      ) : null}
    </>
  );
}
