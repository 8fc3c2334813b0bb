import { useContext, useMemo, useState, type ReactNode } from 'react';
import { readDays } from '../../data/time/days';
import { useLive } from '../../data/useLive';
import { addDays, spanOfDay, weekOf } from '../../domain/time/calendar';
import { trackedSeconds } from '../../domain/time/goal';
import { t } from '../../i18n/text';
import { IconButton } from '../../ui/Button';
import { Section } from '../../ui/Card';
import { DatePicker, FirstWeekdayContext } from '../../ui/DatePicker';
import { useDevice } from '../../ui/Device';
import { Pager } from '../../ui/Pager';
import { Screen } from '../../ui/Screen';
import { ShortList } from '../../ui/ShortList';
import { Text } from '../../ui/Text';
import { useAppNavigation } from '../navigation';
import { EntryRow } from './EntryRow';
import { RunningTimers } from './RunningTimers';
import { WeekBars } from './WeekBars';

export function WeekScreen(): ReactNode {
  const navigation = useAppNavigation();
  const { today, locale, format } = useDevice();
  const firstWeekday = useContext(FirstWeekdayContext);
  const [date, setDate] = useState(today);
  const [picking, setPicking] = useState(false);
  const week = useMemo(() => weekOf(date, firstWeekday), [date, firstWeekday]);
  const days = useLive(readDays, week, locale.zone);
  const day = spanOfDay(date, locale.zone);
  const entries = days?.entries.filter((entry) => trackedSeconds([entry], day, day.end) > 0) ?? [];

  return (
    <Screen
      title={t('today.week.title')}
      actions={
        <IconButton icon="calendar-search" label={t('today.week.goTo')} onPress={() => setPicking(true)} />
      }
      fab={{
        icon: 'plus',
        label: t('time.addEntry'),
        showLabel: true,
        onPress: () => navigation.navigate('EntryForm', { date }),
      }}
    >
      <Pager
        label={format.dateRange(week)}
        previous={{ label: t('today.week.previous'), onPress: () => setDate(addDays(date, -7)) }}
        next={{ label: t('today.week.next'), onPress: () => setDate(addDays(date, 7)) }}
      />
      {days && (
        <WeekBars
          week={week}
          work={[...days.entries, ...days.timers]}
          goalSeconds={days.goalSeconds}
          chosen={date}
          onChoose={setDate}
        />
      )}
      <Section title={format.date(date, 'withWeekday')}>
        {days && date === today && <RunningTimers timers={days.timers} />}
        {entries.length > 0 ? (
          <ShortList key={date} items={entries} first={20}>
            {(entry) => <EntryRow key={entry.id} entry={entry} day={day} />}
          </ShortList>
        ) : (
          <Text tone="quiet" align="center">
            {t('today.week.noEntries')}
          </Text>
        )}
      </Section>
      {picking && (
        <DatePicker
          label={t('today.week.goTo')}
          date={date}
          onPick={setDate}
          onClose={() => setPicking(false)}
        />
      )}
    </Screen>
  );
}
