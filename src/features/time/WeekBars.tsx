import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { sumOf } from '../../domain/collections';
import { datesIn, spanOfDay, type DateRange, type PlainDate } from '../../domain/time/calendar';
import { hoursAndMinutes } from '../../domain/time/durations';
import { goalOn, trackedSeconds, type Worked } from '../../domain/time/goal';
import { t } from '../../i18n/text';
import { Card } from '../../ui/Card';
import { useDevice } from '../../ui/Device';
import { Headline, Meter } from '../../ui/figures';
import { Inline } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { space, TOUCH_TARGET, useTheme } from '../../ui/theme';
import { useNow } from './useNow';

interface Props {
  week: DateRange;
  work: readonly Worked[];
  goalSeconds: readonly number[];
  chosen: PlainDate;
  onChoose: (date: PlainDate) => void;
}

const ofGoal = (goal: number): string =>
  goal > 0 ? t('today.week.ofGoal', { goal: hoursAndMinutes(goal) }) : t('today.goal.dayOff');

/** Each day's hours against its goal. Choosing a day lists its entries. */
export function WeekBars({ week, work, goalSeconds, chosen, onChoose }: Props): ReactNode {
  const { format, locale } = useDevice();
  const backgroundColor = useTheme().colors.primaryContainer;
  const now = useNow(work.some(({ endedAt }) => endedAt === null));
  const spans = useMemo(
    () => datesIn(week).map((date) => ({ date, span: spanOfDay(date, locale.zone) })),
    [week, locale.zone],
  );
  const days = spans.map(({ date, span }) => ({
    date,
    seconds: trackedSeconds(work, span, now),
    goal: goalOn(date, goalSeconds),
  }));
  const weekGoal = sumOf(days, ({ goal }) => goal);

  return (
    <Card rows>
      <Inline style={styles.total}>
        <Headline
          label={t('today.goal.tracked')}
          value={hoursAndMinutes(sumOf(days, ({ seconds }) => seconds))}
        />
        {weekGoal > 0 && (
          <Text kind="small" tone="quiet" style={styles.weekGoal}>
            {ofGoal(weekGoal)}
          </Text>
        )}
      </Inline>
      <View role="radiogroup" aria-label={t('today.week.title')}>
        {days.map(({ date, seconds, goal }) => (
          <TouchableRipple
            key={date}
            role="radio"
            aria-checked={date === chosen}
            aria-label={`${format.date(date, 'withWeekday')}, ${hoursAndMinutes(seconds)} ${ofGoal(goal)}`}
            onPress={() => onChoose(date)}
            style={[styles.day, date === chosen && { backgroundColor }]}
          >
            <Inline>
              <Text kind={date === chosen ? 'label' : 'small'} style={styles.name}>
                {format.date(date, 'weekdayAndDay')}
              </Text>
              <View style={styles.bar}>
                <Meter part={seconds} whole={goal || seconds} />
              </View>
              <Text kind="strong" align="right" style={styles.hours}>
                {hoursAndMinutes(seconds)}
              </Text>
              <Text kind="caption" tone="quiet" style={styles.goal}>
                {ofGoal(goal)}
              </Text>
            </Inline>
          </TouchableRipple>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  total: { paddingHorizontal: space.lg, paddingTop: space.md, alignItems: 'flex-end' },
  weekGoal: { paddingBottom: space.xs },
  day: { minHeight: TOUCH_TARGET, justifyContent: 'center', paddingHorizontal: space.lg },
  name: { minWidth: 52 },
  goal: { minWidth: 52, marginLeft: 'auto' },
  bar: { flexGrow: 1, minWidth: 40 },
  hours: { minWidth: 44 },
});
