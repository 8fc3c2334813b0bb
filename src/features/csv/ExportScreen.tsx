import { useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { ALL_TIME, exportCsv, exportKinds, type ExportKind } from '../../data/csv/exportCsv';
import { readExportTotals } from '../../data/csv/exportTotals';
import { useBooks, useLive } from '../../data/useLive';
import type { DecimalSeparator } from '../../domain/csv/formatCsv';
import { t } from '../../i18n/text';
import type { AppFile } from '../../services/files';
import { Button } from '../../ui/Button';
import { useDevice } from '../../ui/Device';
import { useFeedback } from '../../ui/Feedback';
import { ChoiceField, PickerField } from '../../ui/form/pickedFields';
import { Screen } from '../../ui/Screen';
import { useLongWork } from '../backup/useLongWork';
import type { RouteProps } from '../navigation';
import { ExportSummary } from './ExportSummary';
import { PeriodFields } from './PeriodFields';

const mimeType = 'text/csv';

export function ExportScreen({ route }: RouteProps<'Export'>): ReactNode {
  const books = useBooks();
  const { services, locale, today } = useDevice();
  const { notify } = useFeedback();
  const { start, progress } = useLongWork();
  const [range, setRange] = useState(route.params.range ?? ALL_TIME);
  const { control } = useForm<{ kind: ExportKind; decimalSeparator: DecimalSeparator }>({
    defaultValues: {
      kind: route.params.range ? 'payments' : 'time',
      decimalSeparator: locale.decimalSeparator === ',' ? ',' : '.',
    },
  });
  const [kind, decimalSeparator] = useWatch({ control, name: ['kind', 'decimalSeparator'] });
  const scope = { kind, range, zone: locale.zone, today };
  const totals = useLive(readExportTotals, scope);

  const createExportHandler = (deliverFile: (file: AppFile) => Promise<void>) => (): Promise<void> =>
    start({ label: t('csv.export.writing'), failure: t('csv.export.failed') }, async (onProgress) => {
      await deliverFile(await exportCsv(books, services.files, { ...scope, decimalSeparator }, onProgress));
      services.monitoring.breadcrumb('csv_exported');
    });
  const shareFile = createExportHandler((file) =>
    services.share.file(file, { mimeType, subject: t(`csv.export.kinds.${kind}`) }),
  );
  const saveFile = createExportHandler(async (file) => {
    if (await services.pickers.saveFile(file, mimeType)) notify(t('csv.export.saved'));
  });

  const disabled = !totals?.count;
  return (
    <Screen
      title={t('csv.export.title')}
      footer={
        <>
          <Button
            grow
            emphasis="medium"
            label={t('csv.export.save')}
            disabled={disabled}
            onPress={saveFile}
          />
          <Button grow label={t('csv.export.share')} disabled={disabled} onPress={shareFile} />
        </>
      }
    >
      <ChoiceField
        control={control}
        name="kind"
        label={t('csv.export.what')}
        options={exportKinds.map((value) => ({ value, label: t(`csv.export.kinds.${value}`) }))}
      />
      {totals && <ExportSummary totals={totals} />}
      {progress}
      <PeriodFields range={range} onChange={setRange} />
      <PickerField
        control={control}
        name="decimalSeparator"
        label={t('csv.export.numbers.label')}
        hint={t('csv.export.numbers.hint')}
        options={[
          { value: '.', label: t('csv.export.numbers.point'), detail: t('csv.export.numbers.pointDetail') },
          { value: ',', label: t('csv.export.numbers.comma'), detail: t('csv.export.numbers.commaDetail') },
        ]}
      />
    </Screen>
  );
}
