import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AddVoiceNoteCard } from '../../components/transactions/AddVoiceNoteCard';
import { ShareReceiptButton } from '../../components/transactions/ShareReceiptButton';
import { TransactionFieldsCard } from '../../components/transactions/TransactionFieldsCard';
import { TransactionSummaryCard } from '../../components/transactions/TransactionSummaryCard';
import { VoiceNoteCard } from '../../components/transactions/VoiceNoteCard';
import { BottomBar } from '../../components/ui/BottomBar';
import { Button } from '../../components/ui/Button';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { ScreenQueryView } from '../../components/ui/ScreenQueryView';
import { ScrollBody } from '../../components/ui/ScrollBody';
import type { Transaction } from '../../domain/records';
import { getTransactionKind } from '../../domain/transactionKinds';
import { useTransaction } from '../../hooks/transactionQueries';
import { useDeleteTransaction } from '../../hooks/useDeleteTransaction';
import type { StackScreenProps } from '../../navigation/routes';
import { hasReceipt } from '../../services/receipts/composeReceipt';

export function TransactionDetailScreen({ route }: StackScreenProps<'TransactionDetail'>) {
  const { t } = useTranslation();

  return (
    <ScreenQueryView
      fallbackTitle={t('transaction.title')}
      query={useTransaction(route.params.transactionId)}
    >
      {(transaction) => <TransactionDetail transaction={transaction} />}
    </ScreenQueryView>
  );
}

function TransactionDetail({ transaction }: { transaction: Transaction }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { run: deleteTransaction } = useDeleteTransaction(transaction, navigation.goBack);

  return (
    <>
      <ScreenHeader
        title={t(`ledger.kinds.${getTransactionKind(transaction)}`)}
        onBack={navigation.goBack}
      />
      <ScrollBody>
        <TransactionSummaryCard transaction={transaction} />
        {hasReceipt(transaction) && <ShareReceiptButton transaction={transaction} />}
        <TransactionFieldsCard transaction={transaction} />
        {transaction.voiceNoteId === null ? (
          <AddVoiceNoteCard transactionId={transaction.id} />
        ) : (
          <VoiceNoteCard transactionId={transaction.id} voiceNoteId={transaction.voiceNoteId} />
        )}
      </ScrollBody>
      <BottomBar>
        <Button
          variant="outline"
          tone="negative"
          icon="trash-outline"
          label={t('common.delete')}
          onPress={deleteTransaction}
        />
        <Button
          icon="create-outline"
          label={t('common.edit')}
          onPress={() => navigation.navigate('EditTransaction', { transactionId: transaction.id })}
        />
      </BottomBar>
    </>
  );
}
