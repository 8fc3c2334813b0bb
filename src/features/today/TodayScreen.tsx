import { useState, type ReactNode } from 'react';
import { readToday } from '../../data/time/days';
import { useLive } from '../../data/useLive';
import { spanOfDay } from '../../domain/time/calendar';
import { goalOn } from '../../domain/time/goal';
import { t } from '../../i18n/text';
import { IconButton } from '../../ui/Button';
import { Section } from '../../ui/Card';
import { Chip } from '../../ui/choices';
import { useDevice } from '../../ui/Device';
import { Inline } from '../../ui/layout';
import { EmptyState } from '../../ui/notices';
import { Screen } from '../../ui/Screen';
import { ShortList } from '../../ui/ShortList';
import { BackupReminder } from '../backup/BackupReminder';
import { MoneyCard } from '../invoices/MoneyCard';
import { useAppNavigation } from '../navigation';
import { ProjectPicker } from '../projects/ProjectPicker';
import { EntryRow } from '../time/EntryRow';
import { RunningTimers } from '../time/RunningTimers';
import { useTimers } from '../time/useTimers';
import { Deadlines } from './Deadlines';
import { GoalCard } from './GoalCard';

const RECENT_SHOWN = 4;

export function TodayScreen(): ReactNode {
  const navigation = useAppNavigation();
  const { today, format } = useDevice();
  const { start } = useTimers();
  const [picking, setPicking] = useState(false);
  return (
    <Screen
      kind="tab"
      title={t('common.tabs.Today')}
      subtitle={format.date(today, 'withWeekday')}
      fab={{ icon: 'play', label: t('time.start'), showLabel: true, onPress: () => setPicking(true) }}
      actions={
        <>
          <IconButton
            icon="calendar-week"
            label={t('today.week.open')}
            onPress={() => navigation.navigate('Week')}
          />
          <IconButton
            icon="plus"
            label={t('time.addEntry')}
            onPress={() => navigation.navigate('EntryForm', {})}
          />
        </>
      }
    >
      <Day />
      {picking && (
        <ProjectPicker
          forTimer
          title={t('time.start')}
          onPick={(projectId) => start({ projectId })}
          onClose={() => setPicking(false)}
        />
      )}
    </Screen>
  );
}

function Day(): ReactNode {
  const navigation = useAppNavigation();
  const { today, locale } = useDevice();
  const { start } = useTimers();
  const data = useLive(readToday, today, locale.zone);
  if (!data) return null;

  const { entries, timers } = data;
  const day = spanOfDay(today, locale.zone);
  const running = new Set(timers.map(({ projectId }) => projectId));
  const recent = data.recent.filter(({ id }) => !running.has(id)).slice(0, RECENT_SHOWN);
  return (
    <>
      <GoalCard work={[...entries, ...timers]} day={day} goal={goalOn(today, data.goalSeconds)} />
      <RunningTimers timers={timers} />
      {recent.length > 0 && (
        <Inline role="group" aria-label={t('today.recent')}>
          {recent.map(({ id, name }) => (
            <Chip
              key={id}
              icon="play"
              label={name}
              spokenLabel={t('time.resume', { name })}
              onPress={() => start({ projectId: id })}
            />
          ))}
        </Inline>
      )}
      <MoneyCard />
      <Deadlines />
      {entries.length > 0 && (
        <Section title={t('today.entries')}>
          <ShortList items={entries} first={12}>
            {(entry) => (
              <EntryRow
                key={entry.id}
                entry={entry}
                day={day}
                trailing={
                  <IconButton
                    emphasis="medium"
                    icon="play"
                    label={t('time.continue', { name: entry.projectName })}
                    disabled={running.has(entry.projectId)}
                    onPress={() => start(entry)}
                  />
                }
              />
            )}
          </ShortList>
        </Section>
      )}
      {entries.length + timers.length === 0 && (
        <EmptyState
          icon="timer-outline"
          title={t('today.empty.title')}
          message={t('today.empty.message')}
          action={{
            label: t('today.empty.action'),
            onPress: () => navigation.navigate('Tabs', { screen: 'Projects' }),
          }}
        />
      )}
      <BackupReminder />
    </>
  );
}
