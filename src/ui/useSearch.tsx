import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../i18n/text';
import { IconButton } from './Button';
import { SearchBox } from './SearchBox';
import { Text } from './Text';
import { space } from './theme';

/** The parts of a list screen's search: a header button, the box that it opens, and the text for no result. */
export function useSearch(): { query: string; button: ReactNode; box: ReactNode; noMatches: ReactElement } {
  const [query, setQuery] = useState<string | null>(null);
  const open = query !== null;
  return {
    query: query ?? '',
    button: (
      <IconButton
        icon={open ? 'magnify-close' : 'magnify'}
        label={open ? t('common.closeSearch') : t('common.search')}
        onPress={() => setQuery(open ? null : '')}
      />
    ),
    box: open && (
      <View style={styles.box}>
        <SearchBox autoFocus value={query} onChange={setQuery} />
      </View>
    ),
    noMatches: (
      <Text tone="quiet" align="center">
        {t('common.noMatches')}
      </Text>
    ),
  };
}

const styles = StyleSheet.create({ box: { paddingHorizontal: space.lg, paddingBottom: space.xs } });
