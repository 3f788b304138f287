import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionSheet, Button } from '../../components';
import { formatPhoneNumber } from '../../domain/phone';
import type { Address, Customer } from '../../domain/records';
import { openWhatsAppDraft } from '../../platform/whatsApp';
import { useNavigateToAddress } from '../useNavigateToAddress';
import { useOpenLink } from '../useOpenLink';

interface ContactButtonsProps {
  customer: Pick<Customer, 'phone' | 'secondPhone'>;
  /** Null leaves out the Map button. */
  address: Address | null;
}

const BUTTON_PROPS = { size: 'small', className: 'grow !px-1.5' } as const;

/** Call, WhatsApp and Map. Renders nothing for an erased customer, who has no number. */
export function ContactButtons({
  customer: { phone, secondPhone },
  address,
}: ContactButtonsProps): ReactNode {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const navigateToAddress = useNavigateToAddress();
  const [isChoosingNumber, setIsChoosingNumber] = useState(false);
  if (!phone) return null;
  const callNumber = (number: string) => openLink(`tel:${number}`);

  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        {...BUTTON_PROPS}
        variant="secondary"
        icon="call-outline"
        label={t('orderDetail.call')}
        onPress={() => (secondPhone ? setIsChoosingNumber(true) : callNumber(phone))}
      />
      <Button
        {...BUTTON_PROPS}
        variant="success"
        icon="logo-whatsapp"
        label={t('orderDetail.whatsApp')}
        onPress={() => openWhatsAppDraft({ phone })}
      />
      {address && (
        <Button
          {...BUTTON_PROPS}
          variant="secondary"
          icon="navigate-outline"
          label={t('orderDetail.map')}
          onPress={() => navigateToAddress(address)}
        />
      )}
      {!!secondPhone && (
        <ActionSheet
          isVisible={isChoosingNumber}
          title={t('orderDetail.call')}
          actions={[...new Set([phone, secondPhone])].map((number) => ({
            label: formatPhoneNumber(number),
            icon: 'call-outline',
            onPress: () => callNumber(number),
          }))}
          onClose={() => setIsChoosingNumber(false)}
        />
      )}
    </View>
  );
}
