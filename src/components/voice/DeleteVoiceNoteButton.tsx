import { useTranslation } from 'react-i18next';

import { IconButton } from '../ui/IconButton';

export function DeleteVoiceNoteButton({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation();
  return (
    <IconButton variant="plain" icon="trash-outline" label={t('voice.delete')} onPress={onPress} />
  );
}
