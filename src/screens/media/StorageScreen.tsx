import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Button,
  Card,
  ErrorNotice,
  ListCard,
  ListRow,
  OptionRow,
  Screen,
  SectionLabel,
  Text,
  useConfirm,
} from '../../components';
import { StorageMeter } from '../../containers/media/StorageMeter';
import { ReadOnlyNotice } from '../../containers/ReadOnlyNotice';
import { MEDIA_POLICIES, type MediaPolicy } from '../../domain/media';
import { useUpdateBusinessMutation } from '../../store/business/businessEndpoints';
import { useAppDispatch } from '../../store/hooks';
import { useBusiness, useCanWrite, usePermission } from '../../store/session/sessionHooks';
import { syncChanges } from '../../store/sync/syncThunks';
import { WaitingUploads } from './WaitingUploads';

function PolicyOptions() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { mediaPolicy } = useBusiness();
  const [updateBusiness, { error, isLoading, originalArgs }] = useUpdateBusinessMutation();
  const selectedPolicy = isLoading ? originalArgs?.mediaPolicy : mediaPolicy;

  async function handleSelect(policy: MediaPolicy) {
    if (isLoading || policy === mediaPolicy) return;
    const isConfirmed =
      policy === 'block' ||
      (await confirm({
        title: t('media.storage.confirmTitle'),
        message: t('media.storage.confirmMessage'),
        confirmLabel: t('media.storage.confirm'),
        isDestructive: true,
      }));
    if (isConfirmed) await updateBusiness({ mediaPolicy: policy });
  }

  return (
    <>
      <View role="radiogroup" aria-label={t('media.storage.policyLabel')} aria-busy={isLoading}>
        <ListCard>
          {MEDIA_POLICIES.map((policy) => (
            <OptionRow
              key={policy}
              label={t(`media.storage.policies.${policy}`)}
              description={t(`media.storage.policyDescriptions.${policy}`)}
              isSelected={policy === selectedPolicy}
              onPress={() => handleSelect(policy)}
            />
          ))}
        </ListCard>
      </View>
      <ErrorNotice error={error} />
    </>
  );
}

export function StorageScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { mediaPolicy } = useBusiness();
  const canBuyStorage = usePermission('manageBusiness');
  const canChangePolicy = useCanWrite('manageBusiness');

  return (
    <Screen
      title={t('media.storage.title')}
      subtitle={t('media.storage.description')}
      onBack={navigation.goBack}
      onRefresh={() => dispatch(syncChanges())}
    >
      <ReadOnlyNotice />
      <Card className="gap-3">
        <StorageMeter />
        <Text variant="small" color="secondary">
          {t('media.storage.allowance')}
        </Text>
        {canBuyStorage && (
          <Button
            variant="tint"
            size="small"
            icon="add"
            label={t('media.storage.getMore')}
            onPress={() => navigation.navigate('Plan')}
          />
        )}
      </Card>
      <SectionLabel label={t('media.storage.policyLabel')} className="mt-2" />
      {canChangePolicy ? (
        <PolicyOptions />
      ) : (
        <Card padding="rows">
          <ListRow
            title={t(`media.storage.policies.${mediaPolicy}`)}
            subtitle={t(`media.storage.policyDescriptions.${mediaPolicy}`)}
          />
        </Card>
      )}
      <WaitingUploads />
    </Screen>
  );
}
