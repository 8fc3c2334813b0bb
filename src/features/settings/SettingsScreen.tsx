import { useState, type ReactNode } from 'react';
import { readSettings, saveSettings } from '../../data/settings';
import { useBooks, useLive } from '../../data/useLive';
import { sumOf } from '../../domain/collections';
import { hoursAndMinutes } from '../../domain/time/durations';
import { t } from '../../i18n/text';
import { Card, Section } from '../../ui/Card';
import { useDevice } from '../../ui/Device';
import { LinkRow } from '../../ui/LinkRow';
import { PickerSheet } from '../../ui/PickerSheet';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { useAttempt } from '../../ui/useAction';
import { BackupRow } from '../backup/BackupRow';
import { BusinessRows } from '../business/BusinessRows';
import { CsvRows } from '../csv/CsvRows';
import { CurrencyRows } from '../currencies/CurrencyRows';
import { useAppNavigation } from '../navigation';
import { NotificationRows } from '../notifications/NotificationRows';

function goalSummary(goalSeconds: readonly number[]): string {
  const week = sumOf(goalSeconds, (seconds) => seconds);
  return new Set(goalSeconds).size > 1
    ? t('settings.goal.perWeek', { time: hoursAndMinutes(week) })
    : t('settings.goal.everyDay', { time: hoursAndMinutes(week / 7) });
}

function Group({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <Section title={title}>
      <Card rows>{children}</Card>
    </Section>
  );
}

export function SettingsScreen(): ReactNode {
  const books = useBooks();
  const navigation = useAppNavigation();
  const { format } = useDevice();
  const attempt = useAttempt();
  const settings = useLive(readSettings);
  const [pickingWeekday, setPickingWeekday] = useState(false);

  return (
    <Screen kind="tab" title={t('common.tabs.Settings')}>
      <Group title={t('settings.sections.invoices')}>
        <BusinessRows />
        <LinkRow
          icon="pound"
          title={t('invoices.numbering.title')}
          subtitle={settings?.invoicePattern}
          onPress={() => navigation.navigate('Numbering')}
        />
      </Group>
      <Group title={t('settings.sections.money')}>
        <CurrencyRows />
        <LinkRow
          icon="storefront-outline"
          title={t('projects.platforms.title')}
          subtitle={t('projects.platforms.summary')}
          onPress={() => navigation.navigate('Platforms')}
        />
      </Group>
      <Group title={t('settings.sections.time')}>
        <LinkRow
          icon="flag-outline"
          title={t('settings.goal.title')}
          subtitle={settings && goalSummary(settings.goalSeconds)}
          onPress={() => navigation.navigate('Goal')}
        />
        <LinkRow
          icon="calendar-week-begin-outline"
          title={t('settings.firstWeekday')}
          subtitle={settings && format.weekday(settings.firstWeekday)}
          onPress={() => setPickingWeekday(true)}
        />
        <NotificationRows />
      </Group>
      <Group title={t('settings.sections.data')}>
        <BackupRow />
        <CsvRows />
      </Group>
      <Text kind="caption" tone="quiet" align="center">
        {t('settings.privacy')}
      </Text>
      {pickingWeekday && (
        <PickerSheet
          title={t('settings.firstWeekday')}
          options={[1, 2, 3, 4, 5, 6, 7].map((value) => ({ value, label: format.weekday(value) }))}
          value={settings?.firstWeekday}
          onPick={(firstWeekday) => attempt(() => saveSettings(books, { firstWeekday }))}
          onClose={() => setPickingWeekday(false)}
        />
      )}
    </Screen>
  );
}
