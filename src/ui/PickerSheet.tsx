import { useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { matchesSearch } from '../domain/search';
import { t } from '../i18n/text';
import type { Action } from './Button';
import { Icon } from './Icon';
import { Dot, Row } from './Row';
import { SearchBox } from './SearchBox';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { space } from './theme';

export interface PickerOption<Value> {
  value: Value;
  label: string;
  detail?: string;
  color?: number;
  disabled?: boolean;
}

interface Props<Value> {
  title: string;
  options: readonly PickerOption<Value>[];
  value?: Value;
  /** Offered above the options, such as "Add client". */
  action?: Action;
  onPick: (value: Value) => void;
  onClose: () => void;
}

const MOST_WITHOUT_SEARCH = 8;

/** Picks one of a list, and closes. A long list can be searched. */
export function PickerSheet<Value>({
  title,
  options,
  value,
  action,
  onPick,
  onClose,
}: Props<Value>): ReactNode {
  const [query, setQuery] = useState('');
  const closingAfter = (act: () => void) => (): void => {
    onClose();
    act();
  };
  const actionRow = action && (
    <Row
      title={action.label}
      tone="primary"
      leading={<Icon name={action.icon ?? 'plus'} tone="primary" />}
      onPress={closingAfter(action.onPress)}
    />
  );
  const optionRow = (option: PickerOption<Value>) => (
    <Row
      key={String(option.value)}
      title={option.label}
      subtitle={option.detail}
      disabled={option.disabled}
      leading={option.color !== undefined && <Dot color={option.color} />}
      value={option.value === value && <Icon name="check" tone="primary" />}
      onPress={closingAfter(() => onPick(option.value))}
    />
  );

  if (options.length <= MOST_WITHOUT_SEARCH) {
    return (
      <Sheet rows title={title} onClose={onClose}>
        {actionRow}
        {options.map(optionRow)}
      </Sheet>
    );
  }
  return (
    <Sheet tall title={title} onClose={onClose}>
      <View style={styles.inset}>
        <SearchBox value={query} onChange={setQuery} />
      </View>
      <FlatList
        data={options.filter(({ label, detail }) => matchesSearch(query, label, detail))}
        keyExtractor={(option) => String(option.value)}
        renderItem={({ item }) => optionRow(item)}
        initialNumToRender={14}
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={actionRow}
        ListEmptyComponent={
          <Text tone="quiet" style={styles.inset}>
            {t('common.noMatches')}
          </Text>
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ inset: { paddingHorizontal: space.lg, paddingVertical: space.sm } });
