import { skipToken } from '@reduxjs/toolkit/query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { Button, Card, Divider, SearchField, Text, Touchable, useToast } from '../../../components';
import { CustomerRow } from '../../../components/CustomerRow';
import type { Customer } from '../../../domain/records';
import { readCustomers, useListCustomersQuery } from '../../../store/customers/customerEndpoints';
import { useAppDispatch } from '../../../store/hooks';

const MAX_MATCH_COUNT = 5;

interface CustomerSearchProps {
  error?: string;
  onSelect: (customer: Customer) => void;
  onCreate: (query: string) => void;
}

export function CustomerSearch({ error, onSelect, onCreate }: CustomerSearchProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { showError } = useToast();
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

  async function handleSubmit() {
    if (!hasQuery) return;
    const [match, otherMatch] = await dispatch(readCustomers({ query, limit: 2 }));
    if (!match) handleCreate();
    else if (!otherMatch) onSelect(match);
  }

  return (
    <Card className="gap-3">
      <SearchField
        placeholder={t('orderForm.customerPlaceholder')}
        value={query}
        error={error}
        autoFocus
        onChangeText={setQuery}
        onSubmitEditing={() => void handleSubmit().catch(showError)}
      />
      {hasQuery && currentData?.length === 0 && (
        <Text variant="small" color="muted">
          {t('orderForm.noMatchingCustomer')}
        </Text>
      )}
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
