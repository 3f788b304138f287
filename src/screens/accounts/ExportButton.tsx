import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ExportRequest } from '../../api/accounts/accounts.api';
import { IconButton, useToast } from '../../components';
import { useRequiresConnection } from '../../containers/useRequiresConnection';
import { useFormat } from '../../i18n';
import { useExportReportMutation } from '../../store/accounts/accountEndpoints';

/** `fileName` has no extension. */
export function ExportButton({ request, fileName }: { request: ExportRequest; fileName: string }): ReactNode {
  const { t } = useTranslation();
  const { language } = useFormat();
  const { showError } = useToast();
  const { requireConnection } = useRequiresConnection();
  const [exportReport] = useExportReportMutation();
  const handlePress = () =>
    exportReport({ ...request, language, fileName: `${fileName}.xlsx` })
      .unwrap()
      .catch(showError);
  return (
    <IconButton
      icon="download-outline"
      label={t('accounts.export')}
      onPress={requireConnection(handlePress)}
    />
  );
}
