import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useFormState, type Control, type FieldPath, type FieldValues, get } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { t } from '../../i18n/text';
import { Button, IconButton } from '../Button';
import { Icon } from '../Icon';
import { Inline, Stack } from '../layout';
import { Screen, type ScreenProps } from '../Screen';
import { Text } from '../Text';
import { radius, space, TOUCH_TARGET } from '../theme';
import { useOfferUndo } from '../useAction';
import type { EditForm } from './useEditForm';

interface Props<Values extends FieldValues> extends Pick<ScreenProps, 'title' | 'subtitle' | 'children'> {
  form: EditForm<Values>;
  onSave: (values: Values) => unknown;
  /** Offers to delete the record. `run` resolves with the function that brings it back. */
  remove?: { label: string; doneText: string; run: () => Promise<() => Promise<unknown>> } | null;
}

export function FormScreen<Values extends FieldValues>({
  form,
  onSave,
  remove,
  ...screen
}: Props<Values>): ReactNode {
  const save = <Button grow label={t('common.save')} busy={form.busy} onPress={() => form.submit(onSave)} />;
  const navigation = useNavigation();
  const offerUndo = useOfferUndo();
  const removeButton = remove && (
    <IconButton
      icon="trash-can-outline"
      label={remove.label}
      onPress={() =>
        form.run(async () => {
          offerUndo(remove.doneText, await remove.run());
          navigation.goBack();
        })
      }
    />
  );
  return <Screen kind="form" actions={removeButton} footer={save} {...screen} />;
}

interface MoreOptionsProps<Values extends FieldValues> {
  control: Control<Values>;
  /** The folded fields that can be wrong. An error in one unfolds them. */
  fields: FieldPath<Values>[];
  children: ReactNode;
}

export function MoreOptions<Values extends FieldValues>({
  control,
  fields,
  children,
}: MoreOptionsProps<Values>): ReactNode {
  const [open, setOpen] = useState(false);
  const { errors } = useFormState({ control });
  if (!open && fields.some((name) => get(errors, name))) setOpen(true);
  return (
    <>
      <TouchableRipple
        borderless
        role="button"
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        style={styles.toggle}
      >
        <Inline gap="xs">
          <Text kind="label" tone="primary">
            {t('common.moreOptions')}
          </Text>
          <Icon name={open ? 'chevron-up' : 'chevron-down'} tone="primary" size={20} />
        </Inline>
      </TouchableRipple>
      {/* Folded fields stay mounted, to keep their text and their checks. */}
      <Stack style={!open && styles.folded}>{children}</Stack>
    </>
  );
}

const styles = StyleSheet.create({
  toggle: {
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.control,
  },
  folded: { display: 'none' },
});
