import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListCard, Pill, SettingsRow, Text } from '../../components';
import { countCreditsPerOrder, type SmsSettings } from '../../domain/sms';
import { useFormat } from '../../i18n';
import { useBusiness, usePermission } from '../../store/session/sessionHooks';

/** The balance is synced, so it shows before `settings` load, and offline. */
export function SmsCreditsCard({ settings }: { settings: SmsSettings | undefined }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const navigation = useNavigation();
  const { smsCredits } = useBusiness();
  const canBuy = usePermission('manageBusiness');
  const usedCount = settings ? countCreditsPerOrder(settings) : 0;

  return (
    <ListCard>
      <View className="gap-2 py-4">
        <View accessible role="group" aria-label={t('sms.creditsLeft', { count: smsCredits })}>
          <Text variant="small" color="muted">
            {t('sms.creditsTitle')}
          </Text>
          <Text variant="hero">{formatNumber(smsCredits)}</Text>
        </View>
        {settings && (
          <View className="flex-row flex-wrap gap-2">
            <Pill tone="success" label={t('sms.orderAdds', { count: settings.orderAllowance })} />
            <Pill
              tone={usedCount > settings.orderAllowance ? 'warning' : 'neutral'}
              label={t('sms.orderUses', { count: usedCount })}
            />
          </View>
        )}
      </View>
      <SettingsRow
        icon="time-outline"
        label={t('sms.historyTitle')}
        onPress={() => navigation.navigate('SmsCredits')}
      />
      {canBuy && (
        <SettingsRow
          icon="bag-add-outline"
          label={t('sms.buy')}
          onPress={() => navigation.navigate('Plan')}
        />
      )}
    </ListCard>
  );
}
