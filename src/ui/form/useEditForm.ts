import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import {
  useForm,
  useWatch,
  type DefaultValues,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { t } from '../../i18n/text';
import { useBlockTapsOnMount, useBlockTapsOnUnmount } from '../DoubleTapGuard';
import { useFeedback } from '../Feedback';
import { useAction } from '../useAction';

export interface EditForm<Values extends FieldValues> extends UseFormReturn<Values> {
  /** Checks the fields and then saves, once however often it is tapped. */
  submit(save: (values: Values) => unknown): Promise<void>;
  /** For the form's other actions, such as Delete. Like `submit`, they can leave without a question. */
  run(work: () => unknown, failureText?: string): Promise<void>;
  busy: boolean;
}

export function useConfirmDiscard(): () => Promise<boolean> {
  const { confirm } = useFeedback();
  return () =>
    confirm({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      label: t('common.discard.confirm'),
      cancelLabel: t('common.discard.keep'),
      danger: true,
    });
}

/** The state of a screen that is a form. Leaving it with unsaved changes asks first. */
export function useEditForm<Values extends FieldValues>(initial: Values): EditForm<Values> {
  const form = useForm<Values>({ defaultValues: initial as DefaultValues<Values> });
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const { run, busy, isRunning } = useAction();
  useBlockTapsOnMount();
  useBlockTapsOnUnmount();

  usePreventRemove(form.formState.isDirty, async ({ data }) => {
    if (isRunning() || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return {
    ...form,
    run,
    busy,
    // A saved form can still be tapped while it slides away.
    submit: (save) => run(() => navigation.isFocused() && form.handleSubmit((values) => save(values))()),
  };
}

/** All of a form's values, redrawing the caller on each change. */
export function useValues<Values extends FieldValues>({ control }: UseFormReturn<Values>): Values {
  // Typed as partial only because a form may lack initial values, and ours never do.
  return useWatch({ control }) as Values;
}

/** Keeps a field at a value worked out from the others. Undefined leaves it as it is. */
export function useSuggestion<Values extends FieldValues, Name extends FieldPath<Values>>(
  { setValue }: UseFormReturn<Values>,
  name: Name,
  value: FieldPathValue<Values, Name> | undefined,
): void {
  useEffect(() => {
    // Validating a null suggestion would report a required field before the user has typed.
    if (value !== undefined) setValue(name, value, { shouldValidate: value !== null });
  }, [setValue, name, value]);
}
