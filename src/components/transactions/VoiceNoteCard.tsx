import { useTranslation } from 'react-i18next';

import { useAction } from '../../hooks/useAction';
import { useConfirm } from '../../hooks/useConfirm';
import { useRuntime } from '../../providers/runtime';
import { deleteAudioIfUnused } from '../../services/voice/cleanUpAudio';
import { saveVoiceNote } from '../../services/voice/saveVoiceNote';
import { Card } from '../ui/Card';
import { StoredVoiceNote } from '../voice/StoredVoiceNote';

interface Props {
  transactionId: string;
  voiceNoteId: string;
}

export function VoiceNoteCard({ transactionId, voiceNoteId }: Props) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const requestConfirmation = useConfirm();

  const { run: deleteVoiceNote } = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('voice.deleteTitle'),
      message: t('voice.deleteMessage'),
      confirmLabel: t('voice.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await saveVoiceNote(runtime, transactionId, null);
    await deleteAudioIfUnused(runtime, voiceNoteId);
  });

  return (
    <Card className="py-3 pl-3">
      <StoredVoiceNote id={voiceNoteId} onDelete={deleteVoiceNote} />
    </Card>
  );
}
