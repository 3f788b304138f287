import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState, Notice, Screen, SectionLabel, SkeletonList } from '../../components';
import { ConnectionNotice } from '../../containers/ConnectionNotice';
import { ReadOnlyNotice } from '../../containers/ReadOnlyNotice';
import { LowCreditNotice } from '../../containers/sms/LowCreditNotice';
import { useGetSmsSettingsQuery } from '../../store/sms/smsEndpoints';
import { SmsCreditsCard } from './SmsCreditsCard';
import { SmsTemplateCard } from './SmsTemplateCard';

export function SmsSettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: settings, error, refetch } = useGetSmsSettingsQuery();

  function renderTemplates() {
    if (!settings) return error ? <ErrorState error={error} onRetry={refetch} /> : <SkeletonList />;
    return settings.templates.map((template) => (
      <SmsTemplateCard key={template.type} template={template} placeholders={settings.placeholders} />
    ));
  }

  return (
    <Screen title={t('sms.title')} onBack={navigation.goBack} onRefresh={refetch}>
      <ReadOnlyNotice />
      <ConnectionNotice />
      {settings?.isGatewayConfigured === false ? (
        <Notice tone="warning" message={t('errors.sms_not_configured')} />
      ) : (
        <LowCreditNotice />
      )}
      <SmsCreditsCard settings={settings} />
      <SectionLabel label={t('sms.templates')} className="-mb-1 mt-1" />
      {renderTemplates()}
    </Screen>
  );
}
