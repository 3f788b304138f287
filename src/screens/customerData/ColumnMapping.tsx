import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImportField, ImportPreview } from '../../api/customerData/customerData.api';
import { ListCard, ListRow, OptionSheet, Pill, SectionLabel } from '../../components';
import { useSheetTarget } from '../../containers/useSheetTarget';

const FIELDS: ImportField[] = [
  'name',
  'surname',
  'phone',
  'secondPhone',
  'address',
  'neighbourhood',
  'balance',
  'refundDue',
  'notes',
  'directions',
  'addressLabel',
  'location',
  'recordId',
  'ignored',
];

interface ColumnMappingProps {
  preview: ImportPreview;
  /** Left out while the preview is being read again. */
  onChange?: (fields: ImportField[]) => void;
}

export function ColumnMapping({
  preview: { columns, repeatedFields },
  onChange,
}: ColumnMappingProps): ReactNode {
  const { t } = useTranslation();
  const sheet = useSheetTarget<number>();
  const editedIndex = sheet.target ?? 0;
  const getTitle = (index: number) =>
    columns[index]?.header || t('customerImport.column', { number: index + 1 });

  function getTone(field: ImportField) {
    if (repeatedFields.includes(field)) return 'danger';
    return field === 'ignored' ? 'neutral' : 'info';
  }

  function handleSelect(selectedField: ImportField) {
    onChange?.(columns.map(({ field }, index) => (index === editedIndex ? selectedField : field)));
  }

  return (
    <>
      <SectionLabel label={t('customerImport.columns')} />
      <ListCard>
        {columns.flatMap(({ header, examples, field }, index) =>
          header || examples.length > 0 ? (
            <ListRow
              key={index}
              title={getTitle(index)}
              subtitle={examples[0]}
              trailing={
                <Pill
                  label={t(`customerImport.fields.${field}`)}
                  tone={getTone(field)}
                  className="self-center"
                />
              }
              hasChevron
              onPress={onChange && (() => sheet.open(index))}
            />
          ) : (
            []
          ),
        )}
      </ListCard>
      <OptionSheet
        isVisible={sheet.isVisible}
        title={getTitle(editedIndex)}
        subtitle={columns[editedIndex]?.examples.join(' · ')}
        options={FIELDS.map((value) => ({ value, label: t(`customerImport.fields.${value}`) }))}
        value={columns[editedIndex]?.field ?? null}
        onSelect={handleSelect}
        onClose={sheet.close}
      />
    </>
  );
}
