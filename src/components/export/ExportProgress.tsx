import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore, type StoreApi } from 'zustand';

import { Card } from '../ui/Card';
import { NumericText } from '../ui/NumericText';
import { ProgressBar } from '../ui/ProgressBar';
import { TextButton } from '../ui/TextButton';

interface Props {
  writtenRowCountStore: StoreApi<number>;
  rowCount: number;
  onCancel: () => void;
}

export function ExportProgress({ writtenRowCountStore, rowCount, onCancel }: Props) {
  const { t } = useTranslation();
  const writtenRowCount = useStore(writtenRowCountStore);
  const label = t('csvExport.progress', { writtenRowCount, rowCount });
  return (
    <Card className="flex-row items-center gap-4 px-3.5 py-1.5">
      <View className="flex-1 gap-1.5 pb-1">
        <NumericText aria-hidden variant="caption">
          {label}
        </NumericText>
        <ProgressBar label={label} fraction={writtenRowCount / rowCount} />
      </View>
      <TextButton label={t('common.cancel')} onPress={onCancel} />
    </Card>
  );
}
