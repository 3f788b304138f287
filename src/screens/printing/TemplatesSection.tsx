import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState, ListCard, SectionLabel, SettingsRow, SkeletonList } from '../../components';
import { ReadOnlyNotice } from '../../containers/ReadOnlyNotice';
import { useGetPrintDesignQuery } from '../../store/printing/printingEndpoints';
import { LogoCard } from './LogoCard';

export function TemplatesSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: design, error, refetch } = useGetPrintDesignQuery(undefined);

  if (error) return <ErrorState error={error} onRetry={refetch} />;
  if (!design) return <SkeletonList rowCount={2} />;
  return (
    <>
      <SectionLabel label={t('templates.title')} className="mt-1" />
      <ReadOnlyNotice />
      <LogoCard />
      <ListCard>
        <SettingsRow
          icon="pricetag-outline"
          label={t('templates.label')}
          value={t('templates.paperMm', { paperMm: design.templates.label.paperMm })}
          onPress={() => navigation.navigate('LabelTemplate')}
        />
        <SettingsRow
          icon="receipt-outline"
          label={t('templates.receipt')}
          value={t('templates.paperMm', { paperMm: design.templates.receipt.paperMm })}
          onPress={() => navigation.navigate('ReceiptTemplate')}
        />
      </ListCard>
    </>
  );
}
