import { skipToken } from '@reduxjs/toolkit/query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { Button, Card, Divider, SearchField, Touchable } from '../../../components';
import { CustomerRow } from '../../../components/CustomerRow';
import type { Customer } from '../../../domain/records';
import { useListCustomersQuery } from '../../../store/customers/customerEndpoints';

const MAX_MATCH_COUNT = 5;

interface CustomerSearchProps {
  error?: string;
  onSelect: (customer: Customer) => void;
  onCreate: (query: string) => void;
}

export function CustomerSearch({ error, onSelect, onCreate }: CustomerSearchProps): ReactNode {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const hasQuery = query.trim() !== '';
  const { data = [], currentData } = useListCustomersQuery(
    hasQuery ? { query, limit: MAX_MATCH_COUNT } : skipToken,
  );
  const matches = hasQuery ? data : [];

  function handleCreate() {
    Keyboard.dismiss();
    onCreate(query);
  }

  // `data` can still be the previous query's result, which the return key must not choose.
  function handleSubmit() {
    const [match, otherMatch] = currentData ?? [];
    if (match && !otherMatch) onSelect(match);
    if (currentData && !match) handleCreate();
  }

  return (
    <Card className="gap-3">
      <SearchField
        placeholder={t('orderForm.customerPlaceholder')}
        value={query}
        error={error}
        autoFocus
        onChangeText={setQuery}
        onSubmitEditing={handleSubmit}
      />
      {matches.map((customer) => (
        <View key={customer.id} className="gap-3">
          <Touchable onPress={() => onSelect(customer)}>
            <CustomerRow customer={customer} />
          </Touchable>
          <Divider />
        </View>
      ))}
      <Button
        label={t('customers.newCustomer')}
        variant="tint"
        size="small"
        icon="person-add-outline"
        onPress={handleCreate}
      />
    </Card>
  );
}
