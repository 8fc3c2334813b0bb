import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { assignColumn, importFields, type ImportField } from '../../domain/csv/columns';
import { t } from '../../i18n/text';
import { PickBox } from '../../ui/form/boxes';
import { PickerField } from '../../ui/form/pickedFields';
import { Columns } from '../../ui/layout';
import { Notice } from '../../ui/notices';
import { formatMissingFields } from './importMessages';
import type { PreviewProps } from './previewProps';

/** Maps each field to a column. Initially expanded if a required field is unmapped. */
export function ColumnMapping({ preview, onChange }: PreviewProps): ReactNode {
  const { header, sampleValues } = preview.table;
  const { missingFields } = preview.parsed;
  const { columns } = preview.options;
  const { control } = useForm({ values: columns });
  const [isExpanded, setExpanded] = useState(missingFields.length > 0);
  const columnOptions = [
    { value: null, label: t('common.none') },
    ...header.map((heading, index) => ({
      value: index,
      label: heading || t('csv.import.columns.unnamed', { number: index + 1 }),
      detail: sampleValues[index],
    })),
  ];
  const mappedCount = importFields.filter((field) => columns[field] !== null).length;
  const isMissing = (field: ImportField): boolean => missingFields.some((missing) => missing === field);
  return (
    <>
      {missingFields.length > 0 && <Notice text={formatMissingFields(missingFields)} />}
      <PickBox
        label={t('csv.import.columns.label')}
        text={t('csv.import.columns.used', { used: mappedCount, all: header.length })}
        icon={isExpanded ? 'chevron-up' : 'chevron-down'}
        onPress={() => setExpanded(!isExpanded)}
      />
      {isExpanded && (
        <Columns>
          {importFields.map((field) => (
            <PickerField
              key={field}
              control={control}
              name={field}
              label={t(`csv.import.columns.fields.${field}`)}
              hint={isMissing(field) ? t('csv.import.columns.pick') : undefined}
              options={columnOptions}
              onEdit={(index) => onChange({ columns: assignColumn(columns, field, index) })}
            />
          ))}
        </Columns>
      )}
    </>
  );
}
