import type { ReactNode } from 'react';
import { useFieldArray, type Control, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import type { TaxRate } from '../../domain/records/invoiceChoices';
import { t } from '../../i18n/text';
import { IconButton } from '../../ui/Button';
import { Chip } from '../../ui/choices';
import { PercentField } from '../../ui/form/numberFields';
import { TextField } from '../../ui/form/TextField';
import { Columns, Inline } from '../../ui/layout';
import { space } from '../../ui/theme';

interface TypedTaxes {
  taxes: { name: string; percent: string | null }[];
}

/** The named taxes of a form with a `taxes` list. Children stand beside its Add button. */
export function TaxFields<Values extends FieldValues & { taxes: TaxRate[] }>(props: {
  control: Control<Values>;
  children?: ReactNode;
}): ReactNode {
  const control = props.control as unknown as Control<TypedTaxes>;
  const { fields, append, remove } = useFieldArray({ control, name: 'taxes' });
  return (
    <>
      {fields.map(({ id }, index) => (
        <View key={id} style={styles.tax}>
          <View style={styles.field}>
            <Columns minColumnWidth={100}>
              <TextField
                control={control}
                name={`taxes.${index}.name`}
                label={t('clients.taxes.name')}
                placeholder={t('clients.taxes.example')}
                required
              />
              <PercentField
                control={control}
                name={`taxes.${index}.percent`}
                label={t('clients.taxes.percent')}
                required
              />
            </Columns>
          </View>
          <IconButton icon="close" label={t('clients.taxes.remove')} onPress={() => remove(index)} />
        </View>
      ))}
      <Inline>
        {props.children}
        <Chip
          icon="plus"
          label={t('clients.taxes.tax')}
          spokenLabel={t('clients.taxes.add')}
          onPress={() => append({ name: '', percent: null })}
        />
      </Inline>
    </>
  );
}

const styles = StyleSheet.create({ tax: { flexDirection: 'row', gap: space.sm }, field: { flex: 1 } });
