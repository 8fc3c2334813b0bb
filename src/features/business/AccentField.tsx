import type { ReactNode } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { parseColor, shadesOf, suggestedAccents } from '../../domain/document/accent';
import { t } from '../../i18n/text';
import { Icon } from '../../ui/Icon';
import { radius, TOUCH_TARGET, useTheme } from '../../ui/theme';
import { CodeField } from './CodeField';
import type { ProfileValues } from './profileValues';

export function AccentField({
  form: { control, setValue },
}: {
  form: UseFormReturn<ProfileValues>;
}): ReactNode {
  const borderColor = useTheme().colors.outline;
  const chosen = useWatch({ control, name: 'accentColor' });
  const isOwn = chosen && suggestedAccents.every(({ color }) => color !== chosen);
  const swatches = isOwn ? [...suggestedAccents, { name: 'own', color: chosen } as const] : suggestedAccents;
  return (
    <>
      <View role="radiogroup" aria-label={t('business.fields.colors')} style={styles.swatches}>
        {swatches.map(({ name, color }) => (
          <TouchableRipple
            key={name}
            borderless
            role="radio"
            aria-label={t(`business.colors.${name}`)}
            aria-checked={color === chosen}
            onPress={() => setValue('accentColor', color, { shouldDirty: true, shouldValidate: true })}
            style={[styles.round, styles.target]}
          >
            <View style={[styles.round, styles.swatch, { backgroundColor: color, borderColor }]}>
              {color === chosen && <Icon name="check" color={shadesOf(color).wash} />}
            </View>
          </TouchableRipple>
        ))}
      </View>
      <CodeField
        control={control}
        name="accentColor"
        label={t('business.fields.accentColor')}
        hint={t('business.hints.accentColor')}
        required
        parse={parseColor}
        problem={t('business.errors.color')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  swatches: { flexDirection: 'row', flexWrap: 'wrap' },
  round: { borderRadius: radius.round, alignItems: 'center', justifyContent: 'center' },
  target: { width: TOUCH_TARGET, height: TOUCH_TARGET },
  swatch: { width: 38, height: 38, borderWidth: 1 },
});
