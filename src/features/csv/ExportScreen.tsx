import { useState, type ReactNode } from 'react';
import { ALL_TIME, exportCsv, exportKinds, type ExportKind } from '../../data/csv/exportCsv';
import { readExportTotals } from '../../data/csv/exportTotals';
import { useBooks, useLive } from '../../data/useLive';
import type { DecimalMark } from '../../domain/csv/writeCsv';
import { t } from '../../i18n/text';
import type { AppFile } from '../../services/files';
import { Button } from '../../ui/Button';
import { Segments } from '../../ui/choices';
import { useDevice } from '../../ui/Device';
import { useFeedback } from '../../ui/Feedback';
import { Progress } from '../../ui/notices';
import { Screen } from '../../ui/Screen';
import { useAction } from '../../ui/useAction';
import type { RouteProps } from '../navigation';
import { ExportSummary } from './ExportSummary';
import { PeriodChoice } from './PeriodChoice';
import { ListBox } from './pickBoxes';
import { useProgress } from './useProgress';

const mimeType = 'text/csv';

export function ExportScreen({ route }: RouteProps<'Export'>): ReactNode {
  const books = useBooks();
  const { services, locale } = useDevice();
  const { notify } = useFeedback();
  const { run, busy } = useAction();
  const [done, report] = useProgress();
  const [kind, setKind] = useState<ExportKind>('time');
  const [range, setRange] = useState(route.params.range ?? ALL_TIME);
  const [mark, setMark] = useState<DecimalMark>(locale.decimalSeparator === ',' ? ',' : '.');
  const totals = useLive(readExportTotals, kind, range, locale.zone);

  const exportAnd = (handOver: (file: AppFile) => Promise<void>) => (): Promise<void> =>
    run(async () => {
      await handOver(
        await exportCsv(books, services.files, { kind, range, zone: locale.zone, mark }, report),
      );
      services.monitoring.breadcrumb('csv_exported');
    }, t('csv.export.failed'));
  const share = exportAnd((file) =>
    services.share.file(file, { mimeType, subject: t(`csv.export.kinds.${kind}`) }),
  );
  const save = exportAnd(async (file) => {
    if (await services.pickers.saveFile(file, mimeType)) notify(t('csv.export.saved'));
  });

  const disabled = busy || !totals?.count;
  return (
    <Screen
      title={t('csv.export.title')}
      footer={
        <>
          <Button grow emphasis="medium" label={t('csv.export.save')} disabled={disabled} onPress={save} />
          <Button grow label={t('csv.export.share')} disabled={disabled} onPress={share} />
        </>
      }
    >
      <Segments
        label={t('csv.export.what')}
        options={exportKinds.map((value) => ({ value, label: t(`csv.export.kinds.${value}`) }))}
        value={kind}
        onChange={setKind}
      />
      {totals && <ExportSummary totals={totals} />}
      {busy && <Progress label={t('csv.export.writing')} done={done} />}
      <PeriodChoice range={range} onChange={setRange} />
      <ListBox<DecimalMark>
        label={t('csv.export.numbers.label')}
        hint={t('csv.export.numbers.hint')}
        options={[
          { value: '.', label: t('csv.export.numbers.point'), detail: t('csv.export.numbers.pointDetail') },
          { value: ',', label: t('csv.export.numbers.comma'), detail: t('csv.export.numbers.commaDetail') },
        ]}
        value={mark}
        onChange={setMark}
      />
    </Screen>
  );
}
