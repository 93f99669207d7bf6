import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { startTransition, useEffect, useState } from 'react';
import type { FieldValues, UseFormSubscribe } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '../../hooks/useConfirm';

interface Props<Values extends FieldValues> {
  subscribe: UseFormSubscribe<Values>;
  /** From `useFormSubmit`, for a form that leaves the screen after its save. */
  isSaved?: () => boolean;
}

/** Asks before the merchant leaves a form with unsaved input. */
export function DiscardGuard<Values extends FieldValues>({ subscribe, isSaved }: Props<Values>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirm();
  const [isDirty, setIsDirty] = useState(false);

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

  usePreventRemove(isDirty, ({ data: { action } }) => {
    if (isSaved?.()) {
      navigation.dispatch(action);
      return;
    }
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
