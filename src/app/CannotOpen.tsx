import type { ReactNode } from 'react';
import { Refusal } from '../domain/refusal';
import { RescueCopy } from '../features/backup/RescueCopy';
import { t } from '../i18n/text';
import { useDevice } from '../ui/Device';
import { EmptyState } from '../ui/notices';
import { ErrorPage } from './ErrorPage';

const knownCauses = ['newerDatabase', 'missingMigration'] as const;

export function CannotOpen({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactNode {
  const { services } = useDevice();
  const cause =
    knownCauses.find((known) => error instanceof Refusal && error.reason === known) ?? 'unreadable';
  return (
    <ErrorPage>
      <EmptyState
        icon="database-alert-outline"
        title={t(`backup.cannotOpen.${cause}.title`)}
        message={t(`backup.cannotOpen.${cause}.message`)}
        action={{ label: t('backup.cannotOpen.retry'), onPress: onRetry }}
      />
      {cause !== 'newerDatabase' && <RescueCopy services={services} />}
    </ErrorPage>
  );
}
