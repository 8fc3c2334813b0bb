import type { ReactNode } from 'react';
import type { ListedEntry } from '../../data/time/listedEntries';
import { dateAt, type Span } from '../../domain/time/calendar';
import { hoursAndMinutes, stopwatch } from '../../domain/time/durations';
import { trackedSeconds } from '../../domain/time/goal';
import { t } from '../../i18n/text';
import { useDevice } from '../../ui/Device';
import { Dot, dotted, Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { truncateNote } from '../../ui/truncateNote';
import { useAppNavigation } from '../navigation';

interface Props {
  entry: ListedEntry;
  /** In a day's list the row names its project, and counts only that day's part. Elsewhere it names its day. */
  day?: Span;
  showFullNote?: boolean;
  trailing?: ReactNode;
}

const brief = (seconds: number): string => (seconds < 60 ? stopwatch(seconds) : hoursAndMinutes(seconds));

function billingNote({ invoiceId, settled, billable }: ListedEntry): string | undefined {
  if (invoiceId) return t('time.invoiced');
  if (settled) return t('time.settled');
  return billable ? undefined : t('time.notBillable');
}

export function EntryRow({ entry, day, showFullNote, trailing }: Props): ReactNode {
  const navigation = useAppNavigation();
  const { format, locale } = useDevice();
  const { startedAt } = entry;
  const endedAt = entry.endedAt ?? startedAt;
  const whole = (endedAt - startedAt) / 1000;
  const seconds = day ? trackedSeconds([entry], day, endedAt) : whole;
  return (
    <Row
      leading={day && <Dot color={entry.color} />}
      title={day ? entry.projectName : format.date(dateAt(startedAt, locale.zone))}
      subtitle={dotted(
        `${format.time(startedAt)}–${format.time(endedAt)}`,
        entry.taskTitle,
        !showFullNote && truncateNote(entry.note),
      )}
      value={brief(seconds)}
      caption={seconds < whole ? t('time.ofWhole', { time: brief(whole) }) : billingNote(entry)}
      trailing={trailing}
      onPress={() => navigation.navigate('EntryForm', { entryId: entry.id })}
    >
      {showFullNote && <Text kind="small">{entry.note}</Text>}
    </Row>
  );
}
