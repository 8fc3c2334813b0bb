import type { ReactNode } from 'react';
import { readSettings } from '../../data/settings';
import { useLive } from '../../data/useLive';
import { t } from '../../i18n/text';
import { LinkRow } from '../../ui/LinkRow';
import { useAppNavigation } from '../navigation';

export function BusinessRows(): ReactNode {
  const navigation = useAppNavigation();
  const settings = useLive(readSettings);
  return (
    <LinkRow
      icon="card-account-details-outline"
      title={t('business.title')}
      subtitle={settings && (settings.business.name || t('business.notSet'))}
      onPress={() => navigation.navigate('BusinessProfile')}
    />
  );
}
