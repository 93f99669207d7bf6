import type { TransactionKind } from '../../domain/transactionKinds';
import type { Tone } from '../../theme/tokens';
import type { IconName } from '../ui/Icon';

interface KindAppearance {
  icon: IconName;
  tone: Tone;
  /** The direction of the cash, or nothing where none moved. */
  sign: '+' | '−' | '';
}

export const KIND_APPEARANCES: Record<TransactionKind, KindAppearance> = {
  sale: { icon: 'arrow-down', tone: 'positive', sign: '+' },
  expense: { icon: 'arrow-up', tone: 'negative', sign: '−' },
  credit_sale: { icon: 'time', tone: 'warning', sign: '' },
  opening_balance: { icon: 'book', tone: 'warning', sign: '' },
  payment: { icon: 'wallet', tone: 'brand', sign: '+' },
  write_off: { icon: 'cut', tone: 'brand', sign: '' },
  refund: { icon: 'arrow-undo', tone: 'negative', sign: '−' },
};
