import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { NewPhoneButton } from './NewPhoneButton';
import { RestoreProgress } from './RestoreProgress';
import { useBackupState } from '../../hooks/accountState';
import { useAction } from '../../hooks/useAction';
import { useFeedback } from '../../hooks/useFeedback';
import { useServerRestore } from '../../hooks/useServerRestore';
import { useRuntime } from '../../providers/runtime';
import { runBackup } from '../../services/backup/runBackup';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';

export function BackupCardActions() {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const navigation = useNavigation();
  const { showSuccess } = useFeedback();
  const { status, isOfferRunning } = useBackupState();
  const showOffer = useServerRestore();
  const backup = useAction(async () => {
    runtime.backupStore.setState({ rejectedAudioIds: [] });
    await runBackup(runtime);
    if (runtime.backupStore.getState().ledger.pendingCount === 0) showSuccess(t('backup.done'));
  });

  switch (status) {
    case 'restoring':
      return <RestoreProgress />;
    case 'signedOut':
      return (
        <View>
          <Button
            label={t('backup.signIn')}
            onPress={() => navigation.navigate('SignIn', { purpose: 'signIn' })}
          />
          <NewPhoneButton />
        </View>
      );
    case 'setupPending':
      return <Button label={t('backup.finishSetup')} isBusy={isOfferRunning} onPress={showOffer} />;
    default:
      return (
        <ButtonRow>
          <Button
            label={t(status === 'failed' ? 'common.retry' : 'backup.backUpNow')}
            isBusy={status === 'running'}
            onPress={backup.run}
          />
          <Button
            variant="outline"
            label={t('restore.action')}
            isBusy={isOfferRunning}
            onPress={showOffer}
          />
        </ButtonRow>
      );
  }
}
