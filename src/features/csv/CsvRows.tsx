import type { ReactNode } from 'react';
import { t } from '../../i18n/text';
import { LinkRow } from '../../ui/LinkRow';
import { useAppNavigation } from '../navigation';

export function CsvRows(): ReactNode {
  const navigation = useAppNavigation();
  return (
    <LinkRow
      icon="table-arrow-right"
      title={t('csv.export.title')}
      subtitle={t('csv.export.about')}
      onPress={() => navigation.navigate('Export', {})}
    />
  );
}
