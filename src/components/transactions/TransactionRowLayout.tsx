import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { KIND_APPEARANCES } from './kindAppearances';
import type { Transaction } from '../../domain/records';
import { getTransactionKind } from '../../domain/transactionKinds';
import { useFormatters } from '../../hooks/useFormatters';
import { Icon } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { NumericText } from '../ui/NumericText';

interface Props {
  transaction: Transaction;
  title: string;
  subtitle: string;
  /** Shown below the amount. */
  caption?: string;
  /** Replaces opening the transaction's detail screen. */
  onPress?: () => void;
}

export function TransactionRowLayout({ transaction, title, subtitle, caption, onPress }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatAmount } = useFormatters();
  const { icon, tone, sign } = KIND_APPEARANCES[getTransactionKind(transaction)];

  function openDetail() {
    navigation.navigate('TransactionDetail', { transactionId: transaction.id });
  }

  return (
    <ListRow
      leading={<IconTile icon={icon} tone={tone} />}
      title={title}
      subtitle={subtitle}
      onPress={onPress ?? openDetail}
      value={
        <>
          <View className="flex-row items-center gap-1">
            {transaction.voiceNoteId !== null && (
              <View role="img" aria-label={t('voice.title')}>
                <Icon name="mic" color="secondary" size={16} />
              </View>
            )}
            <NumericText color={sign === '+' ? 'positive' : tone}>
              {sign + formatAmount(transaction.amount)}
            </NumericText>
          </View>
          {caption !== undefined && (
            <NumericText variant="caption" weight="regular" color="hint" className="text-right">
              {caption}
            </NumericText>
          )}
        </>
      }
    />
  );
}
