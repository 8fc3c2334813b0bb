import type { ReactNode } from 'react';
import { t } from '../../i18n/text';
import { Card, Section } from '../../ui/Card';
import { Screen } from '../../ui/Screen';
import { BackupRow } from '../backup/BackupRow';
import { BusinessRows } from '../business/BusinessRows';
import { CsvRows } from '../csv/CsvRows';
import { CurrencyRows } from '../currencies/CurrencyRows';
import { NotificationRows } from '../notifications/NotificationRows';

export function SettingsScreen(): ReactNode {
  return (
    <Screen kind="tab" title={t('common.tabs.Settings')}>
      <Section title={t('settings.sections.invoices')}>
        <Card rows>
          <BusinessRows />
        </Card>
      </Section>
      <Section title={t('settings.sections.time')}>
        <Card rows>
          <NotificationRows />
        </Card>
      </Section>
      <Section title={t('settings.sections.money')}>
        <Card rows>
          <CurrencyRows />
        </Card>
      </Section>
      <Section title={t('settings.sections.data')}>
        <Card rows>
          <BackupRow />
          <CsvRows />
        </Card>
      </Section>
    </Screen>
  );
}
