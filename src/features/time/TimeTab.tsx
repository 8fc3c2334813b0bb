import type { ReactNode } from 'react';
import type { ProjectAtWork } from '../../data/projects/heading';
import { readProjectEntries } from '../../data/time/listedEntries';
import { usePaged } from '../../data/usePaged';
import { t } from '../../i18n/text';
import { Button } from '../../ui/Button';
import { CardSlice } from '../../ui/Card';
import { EmptyState } from '../../ui/notices';
import { ScreenList, ScreenScroll } from '../../ui/Screen';
import { useAppNavigation } from '../navigation';
import { EntryRow } from './EntryRow';
import { RunningTimers } from './RunningTimers';

export function TimeTab({ project, timer }: ProjectAtWork): ReactNode {
  const navigation = useAppNavigation();
  const [entries, loadMore] = usePaged(readProjectEntries, project.id);
  const add = {
    label: t('time.addEntry'),
    icon: 'plus',
    onPress: () => navigation.navigate('EntryForm', { projectId: project.id }),
  } as const;
  if (!entries) return null;

  if (entries.length === 0 && !timer) {
    return (
      <ScreenScroll>
        <EmptyState
          icon="timer-outline"
          title={t('time.empty.title')}
          message={t('time.empty.message')}
          action={add}
        />
      </ScreenScroll>
    );
  }
  return (
    <ScreenList
      data={entries}
      keyExtractor={({ id }) => id}
      onEndReached={loadMore}
      ListHeaderComponent={
        <>
          {timer && <RunningTimers timers={[timer]} />}
          <Button emphasis="medium" {...add} />
        </>
      }
      renderItem={({ item, index }) => (
        <CardSlice first={index === 0} last={index === entries.length - 1}>
          <EntryRow entry={item} />
        </CardSlice>
      )}
    />
  );
}
