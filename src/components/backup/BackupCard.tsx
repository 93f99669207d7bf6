import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BackupCardActions } from './BackupCardActions';
import { useStatusAppearance } from './useStatusAppearance';
import { useBackupState } from '../../hooks/accountState';
import { useUndoReplace } from '../../hooks/useUndoReplace';
import { ActionRow } from '../account/ActionRow';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { IconTile } from '../ui/IconTile';
import { ProgressBar } from '../ui/ProgressBar';

export function BackupCard() {
  const { t } = useTranslation();
  const { icon, tone, title, detail } = useStatusAppearance();
  const { status, ledger, uploadedCount } = useBackupState();
  const undo = useUndoReplace();

  return (
    <Card>
      <View className="gap-3 p-3.5">
        <View className="flex-row items-center gap-3">
          <IconTile icon={icon} tone={tone} />
          <View className="flex-1">
            <AppText weight="semibold">{title}</AppText>
            {detail !== '' && (
              <AppText variant="caption" color="hint">
                {detail}
              </AppText>
            )}
          </View>
        </View>
        {status === 'running' && uploadedCount !== null && (
          <ProgressBar
            label={title}
            fraction={uploadedCount / Math.max(uploadedCount + ledger.pendingCount, 1)}
          />
        )}
        <BackupCardActions />
      </View>
      {ledger.replacedCount > 0 && (
        <>
          <Divider />
          <ActionRow
            icon="arrow-undo"
            title={t('restore.undoTitle')}
            subtitle={t('restore.undoDetail', { count: ledger.replacedCount })}
            action={undo}
          />
        </>
      )}
    </Card>
  );
}
