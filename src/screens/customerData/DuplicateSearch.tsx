import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, EmptyState, SearchField, SectionLabel } from '../../components';
import { CustomerRow } from '../../components/CustomerRow';
import type { Customer } from '../../domain/records';
import { useListCustomersQuery } from '../../store/customers/customerEndpoints';

const MAX_MATCH_COUNT = 10;

interface DuplicateSearchProps {
  customer: Customer;
  onSelect: (duplicateId: string) => void;
}

/** Until something is typed, it offers the customers with the same number. */
export function DuplicateSearch({ customer, onSelect }: DuplicateSearchProps): ReactNode {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const { data } = useListCustomersQuery({ query: query.trim() || customer.phone, limit: MAX_MATCH_COUNT });
  const matches = data?.filter(({ id }) => id !== customer.id);

  return (
    <>
      <Card>
        <CustomerRow customer={customer} />
      </Card>
      <SectionLabel label={t('merging.mergeWith')} />
      <SearchField placeholder={t('orderForm.customerPlaceholder')} value={query} onChangeText={setQuery} />
      {matches?.map((match) => (
        <Card key={match.id} onPress={() => onSelect(match.id)}>
          <CustomerRow customer={match} />
        </Card>
      ))}
      {matches?.length === 0 && (
        <EmptyState
          icon="search-outline"
          tone="neutral"
          title={t(query ? 'common.noResults' : 'merging.searchTitle')}
          message={t('merging.searchMessage')}
        />
      )}
    </>
  );
}
