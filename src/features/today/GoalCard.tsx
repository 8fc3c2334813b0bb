import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import type { Span } from '../../domain/time/calendar';
import { hoursAndMinutes } from '../../domain/time/durations';
import { goalPercent, secondsByTheClock, trackedSeconds, type Worked } from '../../domain/time/goal';
import { t } from '../../i18n/text';
import { Card } from '../../ui/Card';
import { useDevice } from '../../ui/Device';
import { Icon } from '../../ui/Icon';
import { Inline } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { useNow } from '../time/useNow';

const SIZE = 88;
const STROKE = 10;
const RADIUS = (SIZE - STROKE) / 2;
const ROUND = 2 * Math.PI * RADIUS;

function againstGoal(tracked: number, goal: number): string {
  if (goal === 0) return t('today.goal.dayOff');
  if (tracked >= goal) return t('today.goal.met', { goal: hoursAndMinutes(goal) });
  // Both figures drop their seconds, so what is left rounds up and the two add up to the goal.
  return t('today.goal.toGo', {
    goal: hoursAndMinutes(goal),
    left: hoursAndMinutes(goal - tracked + (tracked % 60)),
  });
}

export function GoalCard({
  work,
  day,
  goal,
}: {
  work: readonly Worked[];
  day: Span;
  goal: number;
}): ReactNode {
  const { colors } = useTheme();
  const { format } = useDevice();
  const now = useNow(work.some(({ endedAt }) => endedAt === null));
  const tracked = trackedSeconds(work, day, now);
  const byTheClock = secondsByTheClock(work, day, now);
  const percent = goalPercent(tracked, goal);
  const circle = { cx: SIZE / 2, cy: SIZE / 2, r: RADIUS, strokeWidth: STROKE, fill: 'none' };

  return (
    <Card>
      <Inline gap="lg" accessible>
        <View style={styles.ring}>
          <View style={styles.fromTheTop}>
            <Svg width={SIZE} height={SIZE}>
              <Circle {...circle} stroke={colors.surfaceVariant} />
              <Circle
                {...circle}
                stroke={colors.primary}
                strokeDasharray={[(ROUND * (percent ?? 0)) / 100, ROUND]}
              />
            </Svg>
          </View>
          {percent === null ? (
            <Icon name="weather-sunny" />
          ) : (
            <Text kind="title" maxFontSizeMultiplier={1.2}>
              {format.percent(percent)}
            </Text>
          )}
        </View>
        <View style={styles.words}>
          <Text kind="headline">{hoursAndMinutes(tracked)}</Text>
          <Text kind="small" tone="quiet">
            {againstGoal(tracked, goal)}
          </Text>
          {tracked - byTheClock >= 60 && (
            <Text kind="small" tone="quiet">
              {t('today.goal.byTheClock', { time: hoursAndMinutes(byTheClock) })}
            </Text>
          )}
        </View>
      </Inline>
    </Card>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  fromTheTop: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  words: { flexGrow: 1, maxWidth: '100%' },
});
