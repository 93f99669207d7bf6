import { useRef } from 'react';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';

import { useAction } from './useAction';
import { LedgerError, type LedgerErrorCode } from '../domain/errors';
import { useRuntime } from '../providers/runtime';

/** Most saves end sooner, and then the form does not re-render before it closes. */
const BUSY_DELAY_MS = 300;

/** Calls `markSaved` after its write and before it navigates away. */
export type SaveValues<Values> = (values: Values, markSaved: () => void) => Promise<void>;

/**
 * Submits a screen's form once. A refusal by the service shows as a toast, and also on its field
 * when `errorFields` names one.
 */
export function useFormSubmit<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
  saveValues: SaveValues<Output>,
  errorFields: Partial<Record<LedgerErrorCode, FieldPath<Input>>> = {},
) {
  const { haptics } = useRuntime();
  const isSavedRef = useRef(false);

  function markSaved() {
    isSavedRef.current = true;
  }

  async function saveValidValues(values: Output) {
    try {
      await saveValues(values, markSaved);
    } catch (error) {
      if (error instanceof LedgerError) {
        const fieldName = errorFields[error.code];
        if (fieldName) form.setError(fieldName, { message: error.code });
      }
      throw error;
    }
  }

  async function submitForm() {
    if (isSavedRef.current) return;
    await form.handleSubmit(saveValidValues, () => haptics.playEffect('error'))();
  }

  const { run: submit, isRunning: isSubmitting } = useAction(submitForm, {
    busyDelayMs: BUSY_DELAY_MS,
  });
  return { submit, isSubmitting, markSaved, isSaved: () => isSavedRef.current };
}
