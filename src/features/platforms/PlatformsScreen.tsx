import { useState, type ReactNode } from 'react';
import { readPlatforms } from '../../data/platforms';
import { useLive } from '../../data/useLive';
import type { Platform } from '../../domain/records/platform';
import { t } from '../../i18n/text';
import { Card } from '../../ui/Card';
import { useDevice } from '../../ui/Device';
import { EmptyState } from '../../ui/notices';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { PlatformSheet } from './PlatformSheet';

export function PlatformsScreen(): ReactNode {
  const { format } = useDevice();
  const platforms = useLive(readPlatforms)?.filter(({ removed }) => !removed);
  const [editing, setEditing] = useState<{ platform?: Platform } | null>(null);
  const add = { label: t('projects.platforms.add'), icon: 'plus', onPress: () => setEditing({}) } as const;
  return (
    <Screen title={t('projects.platforms.title')} fab={platforms?.length ? add : undefined}>
      {platforms?.length === 0 && (
        <EmptyState
          icon="storefront-outline"
          title={t('projects.platforms.empty.title')}
          message={t('projects.platforms.empty.message')}
          action={add}
        />
      )}
      <Card rows>
        {platforms?.map((platform) => (
          <Row
            key={platform.id}
            title={platform.name}
            value={format.percent(platform.defaultCommissionPct)}
            onPress={() => setEditing({ platform })}
          />
        ))}
      </Card>
      {editing && <PlatformSheet platform={editing.platform} onClose={() => setEditing(null)} />}
    </Screen>
  );
}
