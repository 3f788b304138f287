import { useNavigation } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  BottomSheet,
  Button,
  ChipRow,
  ErrorNotice,
  ErrorState,
  FilterChip,
  FormTextField,
  Notice,
  Skeleton,
} from '../components';
import { formatPhoneNumber } from '../domain/phone';
import type { SmsTemplateType } from '../domain/sms';
import { useFormat } from '../i18n';
import { useGetOrderQuery } from '../store/orders/orderEndpoints';
import { useBusiness, usePermission } from '../store/session/sessionHooks';
import { useGetSmsOptionsQuery } from '../store/sms/smsEndpoints';
import { ConnectionNotice } from './ConnectionNotice';
import { LowCreditNotice } from './sms/LowCreditNotice';
import { describeSmsCost } from './sms/smsText';
import { useSmsForm } from './sms/useSmsForm';
import { useRequiresConnection } from './useRequiresConnection';

interface SmsSheetProps {
  isVisible: boolean;
  orderId: string;
  /** The template to start from. It is ignored when it does not suit the order. */
  templateType?: SmsTemplateType;
  onClose: () => void;
}

/** Writes and sends an SMS to an order's customer. It is for roles with the `sendSms` permission. */
export function SmsSheet({ isVisible, orderId, templateType, onClose }: SmsSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const { smsCredits } = useBusiness();
  const navigation = useNavigation();
  const canBuy = usePermission('manageBusiness');
  const { isOffline } = useRequiresConnection();
  const { data: entry } = useGetOrderQuery(isVisible ? orderId : skipToken);
  const query = useGetSmsOptionsQuery(isVisible ? orderId : skipToken);
  // An earlier answer may quote an old price.
  const options = query.isFetching || query.error ? undefined : query.data;
  const initialDraft = options?.drafts.find(({ type }) => type === templateType);
  const { form, saveError, isSaving, handleSubmit, handleClose, selectDraft } = useSmsForm({
    isVisible,
    orderId,
    initialDraft,
    onClose,
  });
  const [body, selectedType] = useWatch({ control: form.control, name: ['body', 'templateType'] });
  const earlierLog = entry?.order.smsLogs.findLast(
    (log) => selectedType !== null && log.templateType === selectedType && log.status !== 'failed',
  );
  const canCompose = !!options?.isGatewayConfigured && options.to !== null;

  function handleBuy() {
    onClose();
    navigation.navigate('Plan');
  }

  function renderContent() {
    if (query.error && !query.isFetching) return <ErrorState error={query.error} onRetry={query.refetch} />;
    if (!options) return isOffline ? <ConnectionNotice /> : <Skeleton height={160} radius={12} />;
    if (!canCompose) {
      const code = options.isGatewayConfigured ? 'no_mobile_number' : 'sms_not_configured';
      return <Notice tone="warning" message={t(`errors.${code}`)} />;
    }
    return (
      <>
        <ConnectionNotice />
        <LowCreditNotice
          action={canBuy && smsCredits === 0 ? { label: t('sms.buyShort'), onPress: handleBuy } : undefined}
        />
        {options.drafts.length > 0 && (
          <ChipRow wraps>
            {options.drafts.map((draft) => (
              <FilterChip
                key={draft.type}
                label={t(`sms.templateNames.${draft.type}`)}
                isSelected={draft.type === selectedType}
                onPress={() => selectDraft(draft)}
              />
            ))}
          </ChipRow>
        )}
        <FormTextField
          form={form}
          name="body"
          label={t('sms.message')}
          hint={describeSmsCost(t, body)}
          multiline
          numberOfLines={4}
        />
        {earlierLog && isVisible && !isSaving && (
          <Notice message={t('sms.alreadySent', { time: formatDateTime(earlierLog.at) })} />
        )}
      </>
    );
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('sms.sendTitle')}
      subtitle={[entry?.customer?.name, options?.to && formatPhoneNumber(options.to)]
        .filter(Boolean)
        .join('\n')}
      onClose={handleClose}
      footer={
        canCompose && (
          <>
            <ErrorNotice error={saveError} />
            <Button
              label={t('sms.send')}
              icon="paper-plane-outline"
              isDisabled={isOffline || smsCredits === 0}
              isLoading={isSaving}
              onPress={handleSubmit}
            />
          </>
        )
      }
    >
      {renderContent()}
    </BottomSheet>
  );
}
