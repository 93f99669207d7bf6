import type { TFunction } from 'i18next';

import { MAX_NOTE_LENGTH, type NoteRefusal } from '../../domain/notes/suggestFromNote';
import { translateFieldError } from '../../i18n/errorMessages';

export function describeRefusal(t: TFunction, refusal: NoteRefusal) {
  switch (refusal.code) {
    case 'empty':
      return t('notes.refusals.empty', { example: t('notes.example') });
    case 'too_long':
      return t('notes.refusals.too_long', { maxLength: MAX_NOTE_LENGTH });
    case 'no_amount':
      return t('notes.refusals.no_amount');
    case 'amount_too_small':
    case 'amount_too_large':
      return translateFieldError(t, { message: refusal.code });
    case 'customer_unknown':
    case 'customer_settled':
      return t(`notes.refusals.${refusal.code}`, { name: refusal.name });
  }
}
