import { useState, type ReactNode } from 'react';
import { RescueCopy } from '../features/backup/RescueCopy';
import { saveBackupCopy } from '../features/backup/saveBackupCopy';
import { t } from '../i18n/text';
import type { Services } from '../services/services';
import { Button } from '../ui/Button';
import { EmptyState, Notice } from '../ui/notices';
import { booksFor } from './booksFor';
import { ErrorPage } from './ErrorPage';

/** It leans on none of the app's providers, since any of them may be what failed. */
export function Crashed({ services, onRestart }: { services: Services; onRestart: () => void }): ReactNode {
  const [backup, setBackup] = useState<'saving' | 'saved' | 'failed' | null>(null);

  async function backUp(): Promise<void> {
    if (backup === 'saving') return;
    setBackup('saving');
    try {
      setBackup((await saveBackupCopy(await booksFor(services), services)) ? 'saved' : null);
    } catch {
      setBackup('failed');
    }
  }

  return (
    <ErrorPage>
      <EmptyState
        icon="alert-circle-outline"
        title={t('phone.crashed.title')}
        message={t('phone.crashed.message')}
      />
      <Button label={t('phone.crashed.back')} onPress={onRestart} />
      <Button
        emphasis="medium"
        label={t('phone.crashed.backUp')}
        busy={backup === 'saving'}
        onPress={backUp}
      />
      {backup === 'saved' && <Notice tone="primary" text={t('phone.crashed.saved')} />}
      {backup === 'failed' && <Notice tone="error" text={t('phone.crashed.failed')} />}
      {backup === 'failed' && <RescueCopy services={services} />}
    </ErrorPage>
  );
}
