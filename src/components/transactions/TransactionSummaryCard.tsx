import { KIND_APPEARANCES } from './kindAppearances';
import type { Transaction } from '../../domain/records';
import { getTransactionKind } from '../../domain/transactionKinds';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { FittedText } from '../ui/FittedText';
import { IconTile } from '../ui/IconTile';

export function TransactionSummaryCard({ transaction }: { transaction: Transaction }) {
  const { formatAmount } = useFormatters();
  const isShortScreen = useIsShortScreen();
  const { icon, tone } = KIND_APPEARANCES[getTransactionKind(transaction)];
  return (
    <Card className={`items-center gap-1.5 px-4 ${isShortScreen ? 'py-4' : 'py-6'}`}>
      <IconTile icon={icon} tone={tone} size={isShortScreen ? 'medium' : 'large'} />
      <FittedText text={formatAmount(transaction.amount)} variant="amount" align="center" />
      {transaction.description !== '' && (
        <AppText color="secondary" className="max-w-full text-center">
          {transaction.description}
        </AppText>
      )}
    </Card>
  );
}
