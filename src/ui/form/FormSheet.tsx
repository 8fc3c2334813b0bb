import type { ReactNode } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { t } from '../../i18n/text';
import { Button, type Action } from '../Button';
import { Sheet } from '../Sheet';
import { useAction } from '../useAction';
import { useConfirmDiscard } from './useEditForm';

interface Props<Values extends FieldValues> {
  title: string;
  form: UseFormReturn<Values>;
  remove?: Action;
  onSave: (values: Values) => unknown;
  onClose: () => void;
  children: ReactNode;
}

/** A form of a field or two, over the screen that needs it. It closes once saved. */
export function FormSheet<Values extends FieldValues>({
  title,
  form,
  remove,
  onSave,
  onClose,
  children,
}: Props<Values>): ReactNode {
  const { run } = useAction();
  const confirmDiscard = useConfirmDiscard();
  const { isDirty } = form.formState;
  const save = form.handleSubmit(async (values) => {
    await onSave(values);
    onClose();
  });
  return (
    <Sheet
      title={title}
      footer={<Button grow label={t('common.save')} onPress={() => run(save)} />}
      onClose={async () => (!isDirty || (await confirmDiscard())) && onClose()}
    >
      {children}
      {remove && (
        <Button
          emphasis="low"
          danger
          label={remove.label}
          onPress={() =>
            run(async () => {
              await remove.onPress();
              onClose();
            })
          }
        />
      )}
    </Sheet>
  );
}
