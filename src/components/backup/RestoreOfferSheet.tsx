import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RestoreModeOption } from './RestoreModeOption';
import type { BackupSummary, RestoreMode, RestoreSource } from '../../domain/backup/restore';
import { formatDate, formatTime } from '../../i18n/dateFormat';
import type { LocalSummary } from '../../services/backup/restoreOffer';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { Notice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';

export interface RestoreOffer {
  source: RestoreSource;
  summary: BackupSummary;
  canReplace: boolean;
}

interface Props extends RestoreOffer {
  local: LocalSummary;
  onClose: (mode?: RestoreMode) => void;
}

export function RestoreOfferSheet({ source, summary, canReplace, local, onClose }: Props) {
  const { t } = useTranslation();
  const [mode, setMode] = useState<RestoreMode>('merge');

  const contents = t(`restore.contents.${source}`, {
    date: formatDate(t, summary.lastBackupAt),
    time: formatTime(t, summary.lastBackupAt),
    records: t('restore.recordCount', { count: summary.transactionCount }),
    customers: t('restore.customerCount', { count: summary.customerCount }),
  });
  const localContents = t('restore.localContents', { count: local.transactionCount });

  return (
    <Sheet
      title={t('restore.title')}
      message={local.isEmpty ? contents : `${contents} ${localContents}`}
    >
      {!local.isEmpty && canReplace && (
        <View role="radiogroup" className="gap-3">
          <RestoreModeOption
            mode="merge"
            detail={t('restore.mergeDetail')}
            selectedMode={mode}
            onSelect={setMode}
          />
          <RestoreModeOption
            mode="replace"
            detail={
              local.pendingCount > 0
                ? t('restore.replaceDetail', { count: local.pendingCount })
                : t('restore.replaceNothingDetail')
            }
            selectedMode={mode}
            onSelect={setMode}
          />
        </View>
      )}
      {!local.isEmpty && !canReplace && (
        <Notice tone="brand" icon="git-merge" message={t('restore.mergeOnly')} />
      )}
      <ButtonRow>
        <Button variant="outline" label={t('common.notNow')} onPress={onClose} />
        <Button
          label={t('restore.action')}
          tone={mode === 'replace' ? 'negative' : undefined}
          onPress={() => onClose(mode)}
        />
      </ButtonRow>
    </Sheet>
  );
}
