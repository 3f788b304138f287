import { useNavigation, useRoute } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Avatar,
  Button,
  ErrorNotice,
  ListCard,
  ListRow,
  Notice,
  OptionRow,
  Screen,
  SectionLabel,
  useConfirm,
  useToast,
} from '../../components';
import { PendingScreen } from '../../components/PendingScreen';
import { ConnectionNotice } from '../../containers/ConnectionNotice';
import { ReadOnlyNotice } from '../../containers/ReadOnlyNotice';
import { useRequiresConnection } from '../../containers/useRequiresConnection';
import { listActiveAddresses } from '../../domain/addresses';
import { sumMoney } from '../../domain/money';
import { formatPhoneNumber } from '../../domain/phone';
import type { Customer } from '../../domain/records';
import { useFormat } from '../../i18n';
import { useMergeCustomersMutation } from '../../store/customerData/customerDataEndpoints';
import { useGetCustomerQuery } from '../../store/customers/customerEndpoints';
import { useAppDispatch } from '../../store/hooks';
import { useCanWrite } from '../../store/session/sessionHooks';
import { useHasCaughtUp } from '../../store/sync/syncHooks';
import { syncChanges } from '../../store/sync/syncThunks';
import type { StackRoute } from '../../types/navigation';
import { DuplicateSearch } from './DuplicateSearch';

function MergeReview({ customers: [first, second] }: { customers: [Customer, Customer] }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { showSuccess } = useToast();
  const canMerge = useCanWrite('manageBusiness');
  const { isOffline } = useRequiresConnection();
  const [mergeCustomers, { error }] = useMergeCustomersMutation();
  const [keptId, setKeptId] = useState(first.id);
  const [kept, duplicate] = keptId === first.id ? [first, second] : [second, first];

  async function handleMerge() {
    const isConfirmed = await confirm({
      title: t('merging.confirmTitle'),
      message: t('merging.confirmMessage', { duplicateName: duplicate.name, name: kept.name }),
      confirmLabel: t('merging.merge'),
      isDestructive: true,
    });
    if (!isConfirmed || (await mergeCustomers({ customerId: kept.id, duplicateId: duplicate.id })).error)
      return;
    showSuccess(t('merging.merged'));
    navigation.goBack();
  }

  return (
    <Screen
      title={t('merging.title')}
      onBack={navigation.goBack}
      footer={
        canMerge && (
          <>
            <ErrorNotice error={error} />
            <Button
              label={t('merging.title')}
              icon="git-merge-outline"
              isDisabled={isOffline}
              onPress={handleMerge}
            />
          </>
        )
      }
    >
      <ReadOnlyNotice />
      <ConnectionNotice />
      <SectionLabel label={t('merging.keepWhich')} />
      <ListCard>
        {[first, second].map((customer) => (
          <OptionRow
            key={customer.id}
            label={customer.name}
            description={[formatPhoneNumber(customer.phone), listActiveAddresses(customer)[0]?.text]
              .filter(Boolean)
              .join('\n')}
            leading={<Avatar name={customer.name} />}
            isSelected={customer === kept}
            onPress={() => setKeptId(customer.id)}
          />
        ))}
      </ListCard>
      <SectionLabel label={t('merging.afterwards')} />
      <ListCard>
        <ListRow title={t('customers.orderCount')} value={String(first.orderCount + second.orderCount)} />
        <ListRow
          title={t('addresses.title')}
          value={String([first, second].flatMap(listActiveAddresses).length)}
        />
        <ListRow
          title={t('customers.balance')}
          value={formatMoney(sumMoney([first.balance, second.balance]))}
        />
      </ListCard>
      <Notice tone="info" message={t('merging.keepsEverything')} />
    </Screen>
  );
}

export function MergeScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const hasCaughtUp = useHasCaughtUp();
  const { params } = useRoute<StackRoute<'MergeCustomers'>>();
  const [duplicateId, setDuplicateId] = useState(params.duplicateId);
  const { currentData: customer, error } = useGetCustomerQuery(params.customerId);
  const { currentData: duplicate } = useGetCustomerQuery(duplicateId ?? skipToken);

  if (!customer) {
    return (
      <PendingScreen
        title={t('merging.title')}
        onBack={navigation.goBack}
        error={customer === null && hasCaughtUp ? { code: 'not_found' } : error}
        onRetry={() => dispatch(syncChanges())}
      />
    );
  }
  if (duplicate) return <MergeReview customers={[customer, duplicate]} />;
  return (
    <Screen title={t('merging.title')} onBack={navigation.goBack}>
      <ConnectionNotice />
      <DuplicateSearch customer={customer} onSelect={setDuplicateId} />
    </Screen>
  );
}
