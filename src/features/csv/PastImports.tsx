import type { ReactNode } from 'react';
import { readPastImports, undoImport, type PastImport } from '../../data/csv/undoImport';
import { useBooks, useLive } from '../../data/useLive';
import { dateAt } from '../../domain/time/calendar';
import { t } from '../../i18n/text';
import { Card, Section } from '../../ui/Card';
import { Chip } from '../../ui/choices';
import { useDevice } from '../../ui/Device';
import { useFeedback } from '../../ui/Feedback';
import { dotted, Row } from '../../ui/Row';
import { useAction } from '../../ui/useAction';
import { useCountParams } from './useCountParams';

export function PastImports({ onUndone }: { onUndone: () => void }): ReactNode {
  const books = useBooks();
  const imports = useLive(readPastImports);
  const { format, locale } = useDevice();
  const { confirm, notify } = useFeedback();
  const { run } = useAction();
  const getCountParams = useCountParams();

  async function confirmUndo({ id, removableCount }: PastImport): Promise<void> {
    const confirmed = await confirm({
      title: t('csv.import.undo.title'),
      message: t('csv.import.undo.message', getCountParams(removableCount)),
      label: t('csv.import.undo.confirm'),
      danger: true,
    });
    if (!confirmed) return;
    await undoImport(books, id);
    notify(t('csv.import.undo.done'));
    onUndone();
  }

  if (!imports?.length) return null;
  return (
    <Section title={t('csv.import.past')}>
      <Card rows>
        {imports.map((pastImport) => (
          <Row
            key={pastImport.id}
            title={pastImport.fileName}
            subtitle={dotted(
              t('csv.entries', getCountParams(pastImport.entryCount)),
              format.date(dateAt(pastImport.importedAt, locale.zone)),
            )}
            trailing={
              <Chip
                label={t('common.undo')}
                spokenLabel={t('csv.import.undo.accessibilityLabel', { file: pastImport.fileName })}
                onPress={() => run(() => confirmUndo(pastImport))}
              />
            }
          />
        ))}
      </Card>
    </Section>
  );
}
