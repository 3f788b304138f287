import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImportField, ImportPreview } from '../../api/customerData/customerData.api';
import { Avatar, ListCard, ListRow, Notice, SectionLabel, SelectField, Text } from '../../components';
import { isPositiveMoney } from '../../domain/money';
import { formatPhoneNumber } from '../../domain/phone';
import { useFormat } from '../../i18n';
import { ColumnMapping } from './ColumnMapping';
import { ImportCounts } from './ImportCounts';
import { RowIssueRow } from './RowIssueRow';
import type { PreviewChoice } from './useCustomerImport';

interface ImportPreviewViewProps {
  preview: ImportPreview;
  isReading: boolean;
  onChange: (choice: PreviewChoice) => void;
}

function PreviewSummary({ preview }: { preview: ImportPreview }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const joinNames = (fields: ImportField[]) =>
    fields.map((field) => t(`customerImport.fields.${field}`)).join(', ');

  if (preview.missingFields.length > 0)
    return (
      <Notice
        tone="warning"
        message={t('customerImport.missingFields', { names: joinNames(preview.missingFields) })}
      />
    );
  if (preview.repeatedFields.length > 0)
    return (
      <Notice
        tone="warning"
        message={t('customerImport.repeatedFields', { names: joinNames(preview.repeatedFields) })}
      />
    );
  return (
    <>
      <ImportCounts
        newCount={preview.newCount}
        skippedCount={preview.skippedCount}
        errorCount={preview.errorCount}
      />
      {isPositiveMoney(preview.totalBalance) && (
        <Notice
          tone="info"
          title={t('customerImport.totalDebt', { amount: formatMoney(preview.totalBalance) })}
          message={t('customerImport.debtHint')}
        />
      )}
      {isPositiveMoney(preview.totalRefundDue) && (
        <Notice title={t('customerImport.totalRefundDue', { amount: formatMoney(preview.totalRefundDue) })} />
      )}
      {preview.skippedCount > 0 && <Notice tone="neutral" message={t('customerImport.skippedHint')} />}
    </>
  );
}

export function ImportPreviewView({ preview, isReading, onChange }: ImportPreviewViewProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { sheetNames, sheetIndex, customers, errors, errorCount } = preview;

  return (
    <>
      {sheetNames.length > 1 && (
        <SelectField
          label={t('customerImport.sheet')}
          options={sheetNames.map((label, value) => ({ value, label }))}
          value={sheetIndex}
          onChange={(value) => onChange({ sheetIndex: value })}
        />
      )}
      <PreviewSummary preview={preview} />
      <ColumnMapping
        preview={preview}
        onChange={isReading ? undefined : (fields) => onChange({ sheetIndex, fields })}
      />
      {customers.length > 0 && (
        <>
          <SectionLabel label={t('customerImport.firstCustomers')} />
          <ListCard>
            {customers.map(({ row, name, phone, address, balance }) => (
              <ListRow
                key={row}
                title={name}
                subtitle={[formatPhoneNumber(phone), address].filter(Boolean).join('\n')}
                leading={<Avatar name={name} />}
                value={isPositiveMoney(balance) ? formatMoney(balance) : undefined}
                valueColor="warning"
              />
            ))}
          </ListCard>
        </>
      )}
      {errors.length > 0 && (
        <>
          <SectionLabel label={t('customerImport.refusedRows')} />
          <ListCard>
            {errors.map((issue) => (
              <RowIssueRow key={issue.row} issue={issue} />
            ))}
          </ListCard>
        </>
      )}
      {errorCount > errors.length && (
        <Text variant="small" color="muted" className="text-center">
          {t('customerImport.moreErrors')}
        </Text>
      )}
    </>
  );
}
