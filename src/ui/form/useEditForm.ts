import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { t } from '../../i18n/text';
import { useFeedback } from '../Feedback';
import { useAction } from '../useAction';

export interface EditForm<Values extends FieldValues> extends UseFormReturn<Values> {
  /** Checks the fields and then saves, once however often it is tapped. */
  submit(save: (values: Values) => unknown): Promise<void>;
  /** For the form's other actions, such as Delete. Like `submit`, they can leave without a question. */
  run(work: () => unknown, failureText?: string): Promise<void>;
  busy: boolean;
}

/** The state of a screen that is a form. Leaving it with unsaved changes asks first. */
export function useEditForm<Values extends FieldValues>(initial: Values): EditForm<Values> {
  const form = useForm<Values>({ defaultValues: initial as DefaultValues<Values> });
  const navigation = useNavigation();
  const { confirm } = useFeedback();
  const { run, busy, isRunning } = useAction();

  usePreventRemove(form.formState.isDirty, async ({ data }) => {
    const mayLeave =
      isRunning() ||
      (await confirm({
        title: t('common.discard.title'),
        message: t('common.discard.message'),
        label: t('common.discard.confirm'),
        cancelLabel: t('common.discard.keep'),
        danger: true,
      }));
    if (mayLeave) navigation.dispatch(data.action);
  });

  return {
    ...form,
    run,
    busy,
    // A saved form can still be tapped while it slides away.
    submit: (save) => run(() => navigation.isFocused() && form.handleSubmit((values) => save(values))()),
  };
}
