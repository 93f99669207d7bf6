import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BottomBar } from '../../components/ui/BottomBar';
import { Button } from '../../components/ui/Button';
import { EmptyMessage } from '../../components/ui/EmptyView';
import { Notice } from '../../components/ui/Notice';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { ScrollBody } from '../../components/ui/ScrollBody';
import { readFileSummary } from '../../domain/backup/fileFormat';
import { useAction } from '../../hooks/useAction';
import { useFeedback } from '../../hooks/useFeedback';
import { useRestoreSheets } from '../../hooks/useRestoreSheets';
import type { StackScreenProps } from '../../navigation/routes';
import { useRuntime } from '../../providers/runtime';
import {
  canReplaceFromFile,
  restoreFromFile,
  shareBackupFile,
} from '../../services/backup/backupFile';
import { readLocalSummary } from '../../services/backup/restoreOffer';

export function BackupFileScreen({ navigation }: StackScreenProps<'BackupFile'>) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const offerRestore = useRestoreSheets();
  const { showErrorMessage } = useFeedback();
  const [savedFraction, setSavedFraction] = useState(0);

  const save = useAction(async () => {
    setSavedFraction(0);
    if ((await readLocalSummary(runtime)).isEmpty) showErrorMessage(t('backupFile.empty'));
    else await shareBackupFile(runtime, setSavedFraction);
  });

  const restore = useAction(async () => {
    const file = await runtime.pickFile();
    if (file === null) return;
    try {
      const summary = await readFileSummary(file.readChunks());
      const offer = { source: 'file', summary, canReplace: canReplaceFromFile(runtime) } as const;
      await offerRestore(offer, (request) => restoreFromFile(runtime, file, request));
    } finally {
      file.deleteCopy();
    }
  });

  return (
    <Screen>
      <ScreenHeader title={t('backupFile.title')} onBack={navigation.goBack} />
      <ScrollBody>
        <View className="grow justify-center gap-4 py-2">
          <EmptyMessage
            icon="archive"
            title={t('backupFile.heading')}
            message={t('backupFile.message')}
          />
          {save.isRunning && <ProgressBar label={t('backupFile.save')} fraction={savedFraction} />}
        </View>
        <Notice tone="brand" icon="mic-off" message={t('backupFile.noAudio')} />
        <Notice icon="lock-open" message={t('backupFile.readable')} />
      </ScrollBody>
      <BottomBar>
        <Button
          icon="share-outline"
          label={t('backupFile.save')}
          isBusy={save.isRunning}
          onPress={save.run}
        />
        <Button
          variant="outline"
          icon="folder-open-outline"
          label={t('backupFile.restore')}
          isBusy={restore.isRunning}
          onPress={restore.run}
        />
      </BottomBar>
    </Screen>
  );
}
