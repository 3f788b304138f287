import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard, Notice, Screen, SectionLabel } from '../../components';
import { PrintJobRow } from '../../containers/printing/PrintJobRow';
import { useDependencies } from '../../store/hooks';
import { useListPrintJobsQuery } from '../../store/printing/printingEndpoints';
import { usePermission } from '../../store/session/sessionHooks';
import { PrinterSection } from './PrinterSection';
import { TemplatesSection } from './TemplatesSection';

export function PrintingScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { printer } = useDependencies();
  const canManageTemplates = usePermission('manageBusiness');
  const { data: jobs = [] } = useListPrintJobsQuery(undefined);

  return (
    <Screen title={t('printing.title')} onBack={navigation.goBack}>
      {jobs.length > 0 && (
        <>
          <SectionLabel label={t('printJobs.title')} />
          <ListCard>
            {jobs.map((job) => (
              <PrintJobRow key={job.id} job={job} />
            ))}
          </ListCard>
        </>
      )}
      {printer.isSupported ? (
        <PrinterSection />
      ) : (
        <Notice
          icon="print-outline"
          title={t('printer.browserTitle')}
          message={t('printer.browserMessage')}
        />
      )}
      {canManageTemplates && <TemplatesSection />}
    </Screen>
  );
}
