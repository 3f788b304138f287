import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, ErrorNotice, ListCard, Notice, OptionRow, Screen } from '../../components';
import { ConnectionNotice } from '../../containers/ConnectionNotice';
import { useRequiresConnection } from '../../containers/useRequiresConnection';
import { useFormat } from '../../i18n';
import { useExportBusinessMutation } from '../../store/customerData/customerDataEndpoints';

const SCOPES = ['everything', 'customers'] as const;

export function ExportScreen(): ReactNode {
  const { t } = useTranslation();
  const { language, getToday } = useFormat();
  const navigation = useNavigation();
  const { isOffline } = useRequiresConnection();
  const [scope, setScope] = useState<(typeof SCOPES)[number]>('everything');
  const [exportBusiness, { error, isLoading }] = useExportBusinessMutation();

  function handleExport() {
    const fileName = `${t(`dataExport.${scope}.fileName`)}-${getToday()}.xlsx`;
    return exportBusiness({ fileName, language, isCustomersOnly: scope === 'customers' });
  }

  return (
    <Screen
      title={t('dataExport.title')}
      onBack={navigation.goBack}
      footer={
        <>
          <ErrorNotice error={error} />
          <Button
            label={t('dataExport.start')}
            icon="download-outline"
            isDisabled={isOffline}
            isLoading={isLoading}
            onPress={handleExport}
          />
        </>
      }
    >
      <ConnectionNotice />
      <EmptyState
        icon="cloud-download-outline"
        title={t('dataExport.headline')}
        message={t('dataExport.message')}
      />
      <ListCard>
        {SCOPES.map((value) => (
          <OptionRow
            key={value}
            label={t(`dataExport.${value}.label`)}
            description={t(`dataExport.${value}.description`)}
            isSelected={value === scope}
            onPress={() => setScope(value)}
          />
        ))}
      </ListCard>
      <Notice tone="neutral" icon="lock-closed-outline" message={t('dataExport.privacy')} />
    </Screen>
  );
}
