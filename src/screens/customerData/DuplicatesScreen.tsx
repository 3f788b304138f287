import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  EmptyState,
  ErrorState,
  Screen,
  SectionLabel,
  SkeletonList,
  Text,
} from '../../components';
import { CustomerRow } from '../../components/CustomerRow';
import { ReadOnlyNotice } from '../../containers/ReadOnlyNotice';
import { formatPhoneNumber } from '../../domain/phone';
import type { Schemas } from '../../domain/records';
import { useListDuplicateGroupsQuery } from '../../store/customerData/customerDataEndpoints';
import { useCanWrite } from '../../store/session/sessionHooks';

function DuplicateCard({ group: { phone, customers } }: { group: Schemas['DuplicateGroup'] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canMerge = useCanWrite('manageBusiness');
  const [oldest, duplicate] = customers;
  return (
    <Card className="gap-3">
      <SectionLabel label={formatPhoneNumber(phone)} />
      {customers.map((customer) => (
        <CustomerRow key={customer.id} customer={customer} />
      ))}
      {canMerge && oldest && duplicate && (
        <Button
          label={t('merging.review')}
          variant="tint"
          size="small"
          icon="git-merge-outline"
          onPress={() =>
            navigation.navigate('MergeCustomers', { customerId: oldest.id, duplicateId: duplicate.id })
          }
        />
      )}
    </Card>
  );
}

export function DuplicatesScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: groups, error, refetch } = useListDuplicateGroupsQuery(undefined);

  function renderContent() {
    if (error) return <ErrorState error={error} onRetry={refetch} />;
    if (!groups) return <SkeletonList />;
    if (groups.length === 0)
      return (
        <EmptyState
          icon="checkmark-done-outline"
          tone="success"
          title={t('merging.emptyTitle')}
          message={t('merging.emptyMessage')}
        />
      );
    return (
      <>
        <Text variant="small" color="secondary">
          {t('merging.listHint')}
        </Text>
        {groups.map((group) => (
          <DuplicateCard key={group.phone} group={group} />
        ))}
      </>
    );
  }

  return (
    <Screen title={t('merging.duplicates')} onBack={navigation.goBack} onRefresh={refetch}>
      <ReadOnlyNotice />
      {renderContent()}
    </Screen>
  );
}
