import type { ReactNode } from 'react';
import type { ListedEntry } from '../../data/time/listedEntries';
import { stopwatch } from '../../domain/time/durations';
import { isForgotten } from '../../domain/time/entries';
import { t } from '../../i18n/text';
import { IconButton } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Notice } from '../../ui/notices';
import { Dot, dotted, Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { truncateNote } from '../../ui/truncateNote';
import { useAppNavigation } from '../navigation';
import { useNow } from './useNow';
import { useTimers } from './useTimers';

export function RunningTimers({ timers }: { timers: readonly ListedEntry[] }): ReactNode {
  const navigation = useAppNavigation();
  const { stop } = useTimers();
  if (timers.length === 0) return null;
  return (
    <>
      <Card rows tinted>
        {timers.map((timer) => (
          <Row
            key={timer.id}
            leading={<Dot color={timer.color} />}
            title={timer.projectName}
            subtitle={dotted(timer.taskTitle, truncateNote(timer.note)) || t('time.addNote')}
            value={<Elapsed timer={timer} />}
            onPress={() => navigation.navigate('EntryForm', { entryId: timer.id })}
            trailing={
              <IconButton
                emphasis="high"
                icon="stop"
                label={t('time.stopNamed', { name: timer.projectName })}
                onPress={() => stop(timer)}
              />
            }
          />
        ))}
      </Card>
      {timers.map((timer) => (
        <ForgottenFlag key={timer.id} timer={timer} onFix={() => stop(timer)} />
      ))}
    </>
  );
}

function Elapsed({ timer }: { timer: ListedEntry }): ReactNode {
  const seconds = Math.max(0, useNow(true) - timer.startedAt) / 1000;
  return (
    <Text kind="figure" maxFontSizeMultiplier={1.6}>
      {stopwatch(seconds)}
    </Text>
  );
}

function ForgottenFlag({ timer, onFix }: { timer: ListedEntry; onFix: () => void }): ReactNode {
  if (!isForgotten(timer.startedAt, useNow(true))) return null;
  return (
    <Notice
      text={dotted(timer.projectName, t('time.forgotten.flag'))}
      action={{ label: t('time.forgotten.fix'), onPress: onFix }}
    />
  );
}
