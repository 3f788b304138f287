import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components';
import { parsePhoneNumber } from '../../domain/phone';
import type { Customer } from '../../domain/records';
import { useListCustomersQuery } from '../../store/customers/customerEndpoints';

const MAX_MATCH_COUNT = 3;

interface KnownPhoneNoticeProps {
  phoneText: string;
  /** The customer being edited, whose own number is not a match. */
  customerId?: string;
  onSelect?: (customer: Customer) => void;
}

/** Names the customers who already have the number. A household may share one, so saving stays possible. */
export function KnownPhoneNotice({ phoneText, customerId, onSelect }: KnownPhoneNoticeProps): ReactNode {
  const { t } = useTranslation();
  const phone = parsePhoneNumber(phoneText);
  const { currentData: customers = [] } = useListCustomersQuery(
    phone ? { query: phone, limit: MAX_MATCH_COUNT } : skipToken,
  );
  return customers
    .filter(({ id }) => id !== customerId)
    .map((customer) => (
      <Notice
        key={customer.id}
        icon="person-circle-outline"
        message={t('customers.knownPhone', { name: customer.name })}
        action={onSelect && { label: t('customers.useExisting'), onPress: () => onSelect(customer) }}
      />
    ));
}
