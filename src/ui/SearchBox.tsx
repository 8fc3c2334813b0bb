import type { ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { t } from '../i18n/text';
import { IconButton } from './Button';
import { Icon } from './Icon';
import { radius, space, TOUCH_TARGET, useTheme } from './theme';

interface Props {
  value: string;
  onChange: (query: string) => void;
  autoFocus?: boolean;
}

export function SearchBox({ value, onChange, autoFocus }: Props): ReactNode {
  const { colors, fonts } = useTheme();
  const label = t('common.search');
  return (
    <View style={[styles.box, { backgroundColor: colors.surfaceVariant }]}>
      <Icon name="magnify" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.onSurfaceVariant}
        autoCorrect={false}
        autoFocus={autoFocus}
        enterKeyHint="search"
        value={value}
        onChangeText={onChange}
        style={[styles.input, fonts.bodyLarge, { color: colors.onSurface }]}
      />
      {value !== '' && (
        <IconButton icon="close" label={t('common.clear', { label })} onPress={() => onChange('')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.md,
    borderRadius: radius.round,
  },
  input: { flex: 1, minWidth: 0, minHeight: TOUCH_TARGET, outlineWidth: 0, outlineStyle: 'solid' },
});
