import { usePreventRemove } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { importTime } from '../../data/csv/importTime';
import { previewImport, type ImportOptions, type ImportPreview } from '../../data/csv/previewImport';
import { useBooks } from '../../data/useLive';
import { detectTable, type CsvTable } from '../../domain/csv/csvTable';
import { MAX_FILE_BYTES, type FileError } from '../../domain/csv/importErrors';
import type { PlainDate } from '../../domain/time/calendar';
import { t } from '../../i18n/text';
import { useDevice } from '../../ui/Device';
import { EmptyState, Notice } from '../../ui/notices';
import { Screen } from '../../ui/Screen';
import { useAction } from '../../ui/useAction';
import { useLongWork } from '../backup/useLongWork';
import { useAppNavigation } from '../navigation';
import { createFallbackNames, formatFileError } from './importMessages';
import { PastImports } from './PastImports';
import { PreviewScreen } from './PreviewScreen';
import { useCountParams } from './useCountParams';

type ImportState =
  | { status: 'idle' }
  | { status: 'rejected'; fileName: string; error: FileError }
  | { status: 'preview'; fileName: string; preview: ImportPreview }
  | { status: 'imported'; entryCount: number };

export function ImportScreen(): ReactNode {
  const books = useBooks();
  const navigation = useAppNavigation();
  const { services, locale } = useDevice();
  const getCountParams = useCountParams();
  const { run } = useAction();
  const { start, progress } = useLongWork();
  const [state, setState] = useState<ImportState>({ status: 'idle' });
  const resetState = (): void => setState({ status: 'idle' });

  // A back action closes the preview instead of the screen.
  usePreventRemove(state.status === 'preview', ({ data: { action } }) =>
    ['GO_BACK', 'POP'].includes(action.type) ? resetState() : navigation.dispatch(action),
  );

  function loadPreview(fileName: string, table: CsvTable, options: ImportOptions): Promise<void> {
    return start(
      { label: t('csv.import.reading'), failure: t('csv.import.unreadable') },
      async (onProgress) => {
        const result = await previewImport(books, table, options, onProgress);
        if ('error' in result) setState({ status: 'rejected', fileName, error: result });
        else setState({ status: 'preview', fileName, preview: result });
      },
    );
  }

  async function pickFile(): Promise<void> {
    const file = await services.pickers.pickTextFile(MAX_FILE_BYTES);
    if (!file) return;
    const table: CsvTable | FileError = file.tooLarge ? { error: 'tooLarge' } : detectTable(file.text);
    if ('error' in table) return setState({ status: 'rejected', fileName: file.name, error: table });
    const options = { zone: locale.zone, columns: table.columns, fallbackNames: createFallbackNames() };
    await loadPreview(file.name, table, options);
  }

  function runImport(
    fileName: string,
    { parsed, options }: ImportPreview,
    settledThrough: PlainDate | null,
  ): Promise<void> {
    return start({ label: t('csv.import.saving'), failure: t('common.failed') }, async (onProgress) => {
      const request = {
        fileName,
        entries: parsed.entries,
        fallbackNames: options.fallbackNames,
        settledThrough,
      };
      const timeImport = await importTime(books, services, request, onProgress);
      services.monitoring.breadcrumb('time_imported');
      setState({ status: 'imported', entryCount: timeImport?.entryCount ?? 0 });
    });
  }

  if (state.status === 'preview') {
    const { fileName, preview } = state;
    return (
      <>
        <PreviewScreen
          fileName={fileName}
          preview={preview}
          onChange={(changes) => loadPreview(fileName, preview.table, { ...preview.options, ...changes })}
          onImport={(settledThrough) => runImport(fileName, preview, settledThrough)}
        />
        {progress}
      </>
    );
  }

  return (
    <Screen title={t('csv.import.title')} subtitle={state.status === 'rejected' ? state.fileName : undefined}>
      {state.status === 'rejected' && <Notice tone="error" text={formatFileError(state.error)} />}
      {state.status === 'imported' && (
        <Notice
          tone="primary"
          text={t('csv.import.done', getCountParams(state.entryCount))}
          action={{
            label: t('csv.import.seeProjects'),
            onPress: () => navigation.popTo('Tabs', { screen: 'Projects' }),
          }}
        />
      )}
      <EmptyState
        icon="table-arrow-left"
        title={t('csv.import.start.title')}
        message={t('csv.import.start.message')}
        action={{
          label: t('csv.import.start.choose'),
          onPress: () => run(pickFile, t('csv.import.unreadable')),
        }}
      />
      <PastImports onUndone={resetState} />
      {progress}
    </Screen>
  );
}
