import type { ReactNode } from 'react';
import { t } from '../../i18n/text';
import { LinkRow } from '../../ui/LinkRow';
import { useAppNavigation } from '../navigation';

export function CsvRows(): ReactNode {
  const navigation = useAppNavigation();
  return (
    <>
      <LinkRow
        icon="table-arrow-left"
        title={t('csv.import.title')}
        onPress={() => navigation.navigate('Import')}
      />
      <LinkRow
        icon="table-arrow-right"
        title={t('csv.export.title')}
        onPress={() => navigation.navigate('Export', {})}
      />
    </>
  );
}
