import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ListedEntry } from '../../data/time/listedEntries';
import { t } from '../../i18n/text';
import { CardSlice, Section } from '../../ui/Card';
import { space } from '../../ui/theme';
import { EntryRow } from '../time/EntryRow';

export function SessionNote({
  entry,
  first,
  last,
}: {
  entry: ListedEntry;
  first: boolean;
  last: boolean;
}): ReactNode {
  const note = (
    <CardSlice first={first} last={last}>
      <EntryRow entry={entry} showFullNote />
    </CardSlice>
  );
  if (!first) return note;
  return (
    <View style={styles.apart}>
      <Section title={t('projects.tasks.notes')}>{note}</Section>
    </View>
  );
}

const styles = StyleSheet.create({ apart: { paddingTop: space.md } });
