import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { startTransition, useEffect, useState } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '../../hooks/useConfirm';

interface Props<Values extends FieldValues, Output> {
  form: UseFormReturn<Values, unknown, Output>;
  /** From `useFormSubmit`, for a form that leaves the screen after its save. */
  isSaved?: () => boolean;
}

/** Asks before the merchant leaves a form with unsaved input, and keeps it open during a save. */
export function DiscardGuard<Values extends FieldValues, Output>({
  form: { control, subscribe },
  isSaved,
}: Props<Values, Output>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirm();
  const [isDirty, setIsDirty] = useState(false);
  const { isSubmitting } = useFormState({ control });

  // Reading `isDirty` from the form's state would re-render the whole form on its first change.
  useEffect(
    () =>
      subscribe({
        formState: { isDirty: true },
        // A transition, so that the first digit is drawn before the navigator re-renders.
        callback: (state) => startTransition(() => setIsDirty(state.isDirty === true)),
      }),
    [subscribe],
  );

  usePreventRemove(isDirty || isSubmitting, ({ data: { action } }) => {
    if (isSaved?.()) {
      navigation.dispatch(action);
      return;
    }
    if (isSubmitting) return;
    void requestConfirmation({
      title: t('common.discardTitle'),
      message: t('common.discardMessage'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.keepEditing'),
      isDestructive: true,
    }).then((isConfirmed) => {
      if (isConfirmed) navigation.dispatch(action);
    });
  });
  return null;
}
