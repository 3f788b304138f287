import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { RowIssue } from '../../api/customerData/customerData.api';
import { IconTile, ListRow } from '../../components';

export function RowIssueRow({ issue: { row, code, value } }: { issue: RowIssue }): ReactNode {
  const { t } = useTranslation();
  const isSkipped = code === 'knownPhone';
  return (
    <ListRow
      title={t('customerImport.row', { row })}
      subtitle={t(`customerImport.causes.${code}`, { value })}
      leading={
        <IconTile icon={isSkipped ? 'copy-outline' : 'close'} tone={isSkipped ? 'warning' : 'danger'} />
      }
    />
  );
}
