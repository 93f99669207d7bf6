import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DeleteVoiceNoteButton } from './DeleteVoiceNoteButton';
import { VoicePlayer } from './VoicePlayer';
import { selectVoiceNote } from '../../database/voiceNotes';
import { useLedgerQuery } from '../../hooks/useLedgerQuery';
import { AppText } from '../ui/AppText';
import { IconTile } from '../ui/IconTile';
import { TextButton } from '../ui/TextButton';

interface Props {
  id: string;
  onDelete: () => void;
}

export function StoredVoiceNote({ id, onDelete }: Props) {
  const { t } = useTranslation();
  const query = useLedgerQuery(['voiceNote', id], (connection) => selectVoiceNote(connection, id));
  const note = query.data;

  if (query.isError) {
    return <TextButton label={t('voice.playFailed')} onPress={() => void query.refetch()} />;
  }
  if (note === undefined) return <View className="h-12" />;
  if (note?.localPath || note?.remoteKey)
    return <VoicePlayer key={id} note={note} onDelete={onDelete} />;
  return (
    <View className="flex-row items-center">
      <IconTile icon="mic-off" tone="warning" />
      <AppText
        variant="small"
        color="secondary"
        maxFontSizeMultiplier={1.4}
        className="ml-3 flex-1"
      >
        {t('voice.unavailable')}
      </AppText>
      <DeleteVoiceNoteButton onPress={onDelete} />
    </View>
  );
}
